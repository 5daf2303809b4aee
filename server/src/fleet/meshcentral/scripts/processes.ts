import type { PlatformScripts } from './PlatformScripts';

/** Prints pid, CPU percentage of the whole machine, resident bytes, user and name, separated by tabs. */
export const listProcessesScripts: PlatformScripts = {
  windows: `
$cpuSecondsBefore = @{}
$stopwatch = [Diagnostics.Stopwatch]::StartNew()
Get-Process | ForEach-Object { $cpuSecondsBefore[$_.Id] = $_.CPU }
Start-Sleep -Seconds 1
$processes = Get-Process -IncludeUserName -ErrorAction Stop
$availableSeconds = $stopwatch.Elapsed.TotalSeconds * [Environment]::ProcessorCount
foreach ($process in $processes) {
  $percentage = [Math]::Min(100.0, 100.0 * ($process.CPU - $cpuSecondsBefore[$process.Id]) / $availableSeconds)
  $cpu = if ($null -ne $process.CPU) { $percentage.ToString('F1', [cultureinfo]::InvariantCulture) } else { '' }
  ($process.Id, $cpu, $process.WorkingSet64, $process.UserName, $process.ProcessName) -join [char]9
}`,
  macos: String.raw`
export LC_ALL=C
ps -Ac -o pid= -o %cpu= -o rss= -o user= -o comm= | awk -v cores="$(sysctl -n hw.ncpu)" '{
  name = $0
  sub(/^ *[^ ]+ +[^ ]+ +[^ ]+ +[^ ]+ +/, "", name)
  printf "%s\t%.1f\t%.0f\t%s\t%s\n", $1, $2 / cores, $3 * 1024, $4, name
}'`,
  // The %cpu of Linux's ps is an average since the process started, so /proc is sampled twice instead.
  linux: String.raw`
export LC_ALL=C
cd /proc
print_sample() { head -n 1 stat; cat [0-9]*/stat; }
{ print_sample; sleep 1; stat -c 'owner %n %U' [0-9]*; print_sample; } 2>/dev/null |
  awk -v page_size="$(getconf PAGESIZE)" '
    $1 == "owner" { owner[$2] = $3; next }
    $1 == "cpu" { total[++sample] = $2 + $3 + $4 + $5 + $6 + $7 + $8 + $9; next }
    match($0, /\(.*\)/) {
      name = substr($0, RSTART + 1, RLENGTH - 2)
      split(substr($0, RSTART + RLENGTH + 1), field, " ")
      state = field[1]; ticks = field[12] + field[13]; resident_pages = field[22]
      if (sample == 1) { ticks_before[$1] = ticks; next }
      if (state == "Z") next
      cpu = 100 * (ticks - ticks_before[$1]) / (total[2] - total[1])
      printf "%s\t%.1f\t%.0f\t%s\t%s\n", $1, (cpu > 100 ? 100 : cpu), resident_pages * page_size, owner[$1], name
    }'`,
};

/** Requires the shell functions `has_name` and `is_running`. */
const endPosixProcess = String.raw`
if ! is_running || ! has_name; then
  printf 'Process %s is no longer %s. Nothing was ended.\n' "$PROCESS_ID" "$PROCESS_NAME"
  exit 1
fi
for signal in TERM KILL; do
  kill -s $signal "$PROCESS_ID" || exit
  for attempt in 1 2 3 4 5; do
    sleep 1
    is_running || { printf 'Ended %s (%s).\n' "$PROCESS_NAME" "$PROCESS_ID"; exit 0; }
  done
done
echo 'The process is still running.'
exit 1`;

/** Ends PROCESS_ID if it is still named PROCESS_NAME, and exits with 0 only after seeing it gone. */
export const endProcessScripts: PlatformScripts = {
  windows: `
$process = Get-Process -Id $env:PROCESS_ID -ErrorAction SilentlyContinue
if (-not $process -or $process.ProcessName -ne $env:PROCESS_NAME) {
  "Process $env:PROCESS_ID is no longer $env:PROCESS_NAME. Nothing was ended."
  exit 1
}
$process | Stop-Process -Force -ErrorAction Stop
if (-not $process.WaitForExit(10000)) { 'The process is still running.'; exit 1 }
"Ended $env:PROCESS_NAME ($env:PROCESS_ID)."`,
  macos: `
has_name() { [ "$(ps -c -o comm= -p "$PROCESS_ID")" = "$PROCESS_NAME" ]; }
is_running() { ps -o state= -p "$PROCESS_ID" | grep -qv Z; }
${endPosixProcess}`,
  // The agent's own listing names a process by its first argument instead of its comm.
  linux: String.raw`
has_name() {
  [ "$(cat "/proc/$PROCESS_ID/comm")" = "$PROCESS_NAME" ] ||
    [ "$(basename -- "$(tr '\0 ' '\n\n' <"/proc/$PROCESS_ID/cmdline" | head -n 1)")" = "$PROCESS_NAME" ]
}
is_running() { grep -qs '^State:.[^Z]' "/proc/$PROCESS_ID/status"; }
${endPosixProcess}`,
};
