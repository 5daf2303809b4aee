import type { BuiltInScriptKey, ScriptParameter } from '@handrail/contract';

interface BuiltInScript {
  key: BuiltInScriptKey;
  name: string;
  description: string;
  parameters: ScriptParameter[];
  timeoutSeconds: number;
  destructive: boolean;
  /** PowerShell source must stay compatible with Windows PowerShell 5.1. */
  sourceByShell: { powershell: string; sh: string };
}

export const builtInScripts: BuiltInScript[] = [
  {
    key: 'largestDirectories',
    name: 'Find largest folders',
    description: 'Lists what takes the most space in a folder, or on the system drive.',
    parameters: [{ name: 'FOLDER', label: 'Folder', defaultValue: '', required: false }],
    timeoutSeconds: 1800,
    destructive: false,
    sourceByShell: {
      powershell: String.raw`function Measure-Size($item) {
  if ($item.Attributes -band [IO.FileAttributes]::ReparsePoint) { return 0 }
  if ($item -is [IO.FileInfo]) { return $item.Length }
  $bytes = [long]0
  try {
    foreach ($file in $item.GetFiles()) { $bytes += $file.Length }
    foreach ($child in $item.GetDirectories()) { $bytes += Measure-Size $child }
  } catch {
    # An unreadable directory counts as empty.
  }
  $bytes
}

$directory = if ($env:FOLDER) { $env:FOLDER } else { $env:SystemDrive }
# "D:" alone means the current directory of that drive.
if ($directory.EndsWith(':')) { $directory += '\' }
Get-ChildItem -LiteralPath $directory -Force -ErrorAction Stop |
  Select-Object FullName, @{ Name = 'Bytes'; Expression = { Measure-Size $_ } } |
  Sort-Object Bytes -Descending |
  Select-Object -First 25 |
  ForEach-Object { '{0,9:F0} MB  {1}' -f ($_.Bytes / 1MB), $_.FullName }
`,
      sh: String.raw`[ -n "$FOLDER" ] || FOLDER=/
cd -- "$FOLDER" || exit 1
du -xk -d 2 "$(pwd -P)" 2>/dev/null | sort -rn | head -n 25 |
  awk -F '\t' '{ printf "%9.0f MB  %s\n", $1 / 1024, $2 }'
`,
    },
  },
  {
    key: 'clearTempFiles',
    name: 'Clear temporary files',
    description: "Deletes old files from the temporary folders. They can't be recovered.",
    parameters: [{ name: 'MIN_AGE_DAYS', label: 'Older than (days)', defaultValue: '7', required: true }],
    timeoutSeconds: 1800,
    destructive: true,
    sourceByShell: {
      powershell: String.raw`# A user can turn a directory into a junction at any time, so one handle both checks and deletes a file.
Add-Type -Namespace Handrail -Name TempFile -UsingNamespace System.Text, Microsoft.Win32.SafeHandles -MemberDefinition @"
const uint DeleteAccess = 0x10000, NoSharing = 0, OpenExisting = 3, OpenReparsePoint = 0x200000;
const int FileDispositionInfo = 4;
[DllImport("kernel32.dll", CharSet = CharSet.Unicode)]
static extern SafeFileHandle CreateFileW(
  string path, uint access, uint sharing, IntPtr security, uint disposition, uint flags, IntPtr template);
[DllImport("kernel32.dll", CharSet = CharSet.Unicode)]
static extern int GetFinalPathNameByHandleW(SafeFileHandle file, StringBuilder path, int capacity, uint flags);
[DllImport("kernel32.dll")]
static extern bool SetFileInformationByHandle(SafeFileHandle file, int informationClass, ref byte value, int size);

public static bool DeleteUnlessRedirected(string path) {
  string expectedPath = @"\\?\" + path;
  var finalPath = new StringBuilder(expectedPath.Length + 1);
  byte shouldDelete = 1;
  using (var file = CreateFileW(
    expectedPath, DeleteAccess, NoSharing, IntPtr.Zero, OpenExisting, OpenReparsePoint, IntPtr.Zero)) {
    return !file.IsInvalid
      && GetFinalPathNameByHandleW(file, finalPath, finalPath.Capacity, 0) == expectedPath.Length
      && expectedPath.Equals(finalPath.ToString(), StringComparison.OrdinalIgnoreCase)
      && SetFileInformationByHandle(file, FileDispositionInfo, ref shouldDelete, 1);
  }
}
"@

# Get-ChildItem -Recurse would follow junctions out of the directory.
function Get-FilesBelow($item) {
  if (-not $item -or ($item.Attributes -band [IO.FileAttributes]::ReparsePoint)) { return }
  if (-not $item.PSIsContainer) { return $item }
  Get-ChildItem -LiteralPath $item.FullName -Force -ErrorAction SilentlyContinue |
    ForEach-Object { Get-FilesBelow $_ }
}

if ($env:MIN_AGE_DAYS -notmatch '^\s*[0-9]{1,4}\s*$') { throw 'The age must be a whole number of days.' }
$cutoff = (Get-Date).AddDays(-[int]$env:MIN_AGE_DAYS)
$directories = Get-Item -Force -ErrorAction SilentlyContinue -Path @(
  "$env:SystemRoot\Temp", "$env:SystemDrive\Users\*\AppData\Local\Temp"
)
Write-Output "Deleting temporary files older than $env:MIN_AGE_DAYS days..."
$fileCount = 0
$bytes = [long]0
foreach ($file in $directories | ForEach-Object { Get-FilesBelow $_ }) {
  # A file that was just copied or extracted keeps an old write time.
  if (($file.CreationTime, $file.LastWriteTime, $file.LastAccessTime) -ge $cutoff) { continue }
  $length = $file.Length
  if ([Handrail.TempFile]::DeleteUnlessRedirected($file.FullName)) { $fileCount++; $bytes += $length }
}
'Files deleted: {0} ({1:F0} MB)' -f $fileCount, ($bytes / 1MB)
`,
      sh: `case $MIN_AGE_DAYS in
  '' | *[!0-9]* | ?????*) echo 'The age must be a whole number of days.' && exit 2 ;;
esac
minutes=$(expr "$MIN_AGE_DAYS" '*' 1440)
echo "Deleting temporary files older than $MIN_AGE_DAYS days..."
# A file that was just moved or extracted keeps its old mtime and atime.
find /tmp/ /var/tmp/ -xdev -type f -cmin "+$minutes" -mmin "+$minutes" -amin "+$minutes" -delete -print |
  awk 'END { print "Files deleted: " NR }'
df -h /tmp/ /var/tmp/
`,
    },
  },
  {
    key: 'clearPrintQueue',
    name: 'Clear print queue',
    description: 'Discards every waiting print job. People must print them again.',
    parameters: [],
    timeoutSeconds: 120,
    destructive: true,
    sourceByShell: {
      powershell: String.raw`$ErrorActionPreference = 'Stop'
# Stopping the spooler also stops these, and starting it does not start them.
$dependents = Get-Service -Name Spooler -DependentServices | Where-Object { $_.Status -eq 'Running' }
Stop-Service -Name Spooler -Force
try {
  Get-ChildItem -LiteralPath "$env:SystemRoot\System32\spool\PRINTERS" -File -Force | Remove-Item -Force
} finally {
  Start-Service -Name Spooler
  foreach ($service in $dependents) { Start-Service -Name $service.Name }
}
Write-Output 'Cleared the print queue and started the Print Spooler.'
`,
      sh: `set -e
cancel -a
echo 'Cleared the print queue.'
`,
    },
  },
  {
    key: 'recentErrors',
    name: 'Show recent errors',
    description: "Prints the latest errors from the system's logs.",
    parameters: [{ name: 'HOURS', label: 'Hours to look back', defaultValue: '24', required: true }],
    timeoutSeconds: 300,
    destructive: false,
    sourceByShell: {
      powershell: String.raw`if ($env:HOURS -notmatch '^\s*[0-9]{1,4}\s*$') { throw 'The hours must be a whole number.' }
$filter = @{ LogName = 'System', 'Application'; Level = 1, 2; StartTime = (Get-Date).AddHours(-[int]$env:HOURS) }
try {
  Get-WinEvent -FilterHashtable $filter -MaxEvents 100 -ErrorAction Stop |
    Sort-Object TimeCreated |
    ForEach-Object { '{0:s}  {1} ({2})  {3}' -f $_.TimeCreated, $_.ProviderName, $_.Id, ($_.Message -split '\r?\n')[0] }
} catch {
  if ($_.FullyQualifiedErrorId -notlike 'NoMatchingEventsFound*') { throw }
  'No errors were logged.'
}
`,
      sh: `case $HOURS in
  '' | *[!0-9]*) echo 'The hours must be a whole number.' && exit 2 ;;
esac
if [ "$(uname)" = Darwin ]; then
  entries=$(log show --last "$HOURS"h --style compact --predicate 'messageType == fault') || exit
  printf '%s\\n' "$entries" | tail -n 100
else
  journalctl --priority err --since "$HOURS hours ago" --reverse --lines 100 --no-pager
fi
`,
    },
  },
];
