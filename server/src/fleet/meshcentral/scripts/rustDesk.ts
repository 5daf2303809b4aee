import type { PlatformScripts } from './PlatformScripts';

// Only the system-wide installation is run. The path of a running process could be any user's file.
export const readRustDeskIdScripts: PlatformScripts = {
  // rustdesk.exe is a GUI program: PowerShell waits for its output only when it is piped.
  windows: String.raw`
$programFiles = if ($env:ProgramW6432) { $env:ProgramW6432 } else { $env:ProgramFiles }
& (Join-Path $programFiles 'RustDesk\rustdesk.exe') --get-id | Write-Output`,
  macos: '/Applications/RustDesk.app/Contents/MacOS/RustDesk --get-id 2>/dev/null',
  linux: 'rustdesk --get-id 2>/dev/null',
};
