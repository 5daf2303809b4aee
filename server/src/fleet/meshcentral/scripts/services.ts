import type { PlatformScripts } from './PlatformScripts';

/** Prints the label and the path of each installed daemon, loaded or not. A file's name need not be its label. */
const listLaunchDaemons = String.raw`
PATH=$PATH:/usr/libexec
list_daemons() {
  for file in /Library/LaunchDaemons/*.plist; do
    [ -f "$file" ] && name=$(PlistBuddy -c 'Print :Label' "$file" 2>/dev/null) && printf '%s\t%s\n' "$name" "$file"
  done
}`;

/** Sets `target`, and `plist` if one is installed. SERVICE_NAME is a label, or a file name from the agent's list. */
const findLaunchDaemon = String.raw`${listLaunchDaemons}
daemon=$(list_daemons | awk -F '\t' '
  $1 == ENVIRON["SERVICE_NAME"] || $2 == "/Library/LaunchDaemons/" ENVIRON["SERVICE_NAME"] ".plist" { row = $0 }
  END { print row }')
label=$(printf %s "$daemon" | cut -f 1)
plist=$(printf %s "$daemon" | cut -f 2)
[ -n "$label" ] || label=$SERVICE_NAME
target="system/$label"`;

/** Prints name, state, start type and display name, separated by tabs. Fails on Linux without systemd. */
export const listServicesScripts: PlatformScripts = {
  windows: `
Get-CimInstance Win32_Service -ErrorAction Stop | ForEach-Object {
  ($_.Name, $_.State, ($_.StartMode -replace '^Auto$', 'Automatic'), $_.DisplayName) -join [char]9
}`,
  // The first row with a name counts.
  macos: String.raw`${listLaunchDaemons}
loaded=$(launchctl list) || exit
printf '%s\n' "$loaded" | awk -F '\t' 'NR > 1 { print $3 "\t" ($1 == "-" ? "stopped" : "running") "\t\t" }'
list_daemons | awk -F '\t' '{ print $1 "\tstopped\t\t" }'`,
  linux: String.raw`
[ -d /run/systemd/system ] || exit 1
files=$(systemctl list-unit-files --type=service --no-legend --full) || exit 1
units=$(systemctl list-units --type=service --all --no-legend --full --plain) || exit 1
printf '%s\n' "$files" UNITS "$units" | awk '
  $0 == "UNITS" { in_units = 1; next }
  { name = $1; sub(/\.service$/, "", name) }
  !in_units && $2 != "alias" {
    state[name] = "stopped"
    start_type[name] = $2 ~ /^enabled/ ? "Automatic" : $2 ~ /^masked/ ? "Disabled" : "Manual"
  }
  in_units && $2 != "not-found" {
    state[name] = $3 == "active" ? "running" : $3 == "inactive" || $3 == "failed" ? "stopped" : "unknown"
    $1 = $2 = $3 = $4 = ""
    description[name] = $0
  }
  END { for (name in state) print name "\t" state[name] "\t" start_type[name] "\t" description[name] }'`,
};

/** Prints the state of SERVICE_NAME. Windows needs none, because its agent lists every state. */
export const readServiceStateScripts: Omit<PlatformScripts, 'windows'> = {
  macos: `${findLaunchDaemon}
if details=$(launchctl print "$target" 2>/dev/null); then
  case $details in *'state = running'*) echo running ;; *) echo stopped ;; esac
elif [ -f "$plist" ]; then
  echo stopped
else
  echo unknown
fi`,
  linux: `
case $SERVICE_NAME in *[*?[/]*) echo unknown; exit ;; esac
if [ -d /run/systemd/system ]; then
  case $(systemctl show --property=LoadState,ActiveState -- "$SERVICE_NAME") in
    *LoadState=not-found*) echo unknown ;;
    *ActiveState=active*) echo running ;;
    *ActiveState=inactive* | *ActiveState=failed*) echo stopped ;;
    *) echo unknown ;;
  esac
elif [ -x "/etc/init.d/$SERVICE_NAME" ]; then
  service "$SERVICE_NAME" status >/dev/null 2>&1
  case $? in 0) echo running ;; 1 | 2 | 3) echo stopped ;; *) echo unknown ;; esac
else
  echo unknown
fi`,
};

/** Applies SERVICE_COMMAND (start, stop or restart) to SERVICE_NAME, which is never treated as a pattern. */
export const controlServiceScripts: PlatformScripts = {
  windows: `
$service = Get-Service -ErrorAction SilentlyContinue | Where-Object { $_.Name -eq $env:SERVICE_NAME }
if (-not $service) { "There is no service named $env:SERVICE_NAME."; exit 1 }
$ErrorActionPreference = 'Stop'
switch ($env:SERVICE_COMMAND) {
  start { $service | Start-Service }
  stop { $service | Stop-Service -Force }
  restart { $service | Restart-Service -Force }
}`,
  // launchd restarts a KeepAlive daemon that is only killed, so one that can be loaded again is unloaded.
  macos: `${findLaunchDaemon}
if [ "$SERVICE_COMMAND" = stop ]; then
  if [ -f "$plist" ]; then launchctl bootout "$target"; else launchctl kill TERM "$target"; fi
  exit
fi
launchctl print "$target" >/dev/null 2>&1 || launchctl bootstrap system "$plist" || exit
if [ "$SERVICE_COMMAND" = restart ]; then launchctl kickstart -k "$target"; else launchctl kickstart "$target"; fi`,
  linux: `
case $SERVICE_NAME in *[*?[/]*) printf 'There is no service named %s.\\n' "$SERVICE_NAME"; exit 1 ;; esac
if [ -d /run/systemd/system ]; then
  systemctl "$SERVICE_COMMAND" -- "$SERVICE_NAME"
else
  service "$SERVICE_NAME" "$SERVICE_COMMAND"
fi`,
};
