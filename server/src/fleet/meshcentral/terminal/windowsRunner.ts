import { windowsLoader } from './windowsLoader';

// PowerShell source that must stay compatible with Windows PowerShell 5.1.

/** Reads and runs `windowsRunner`. It is typed into cmd.exe, so it contains no " or %. */
export const windowsBootstrap = [
  "$ErrorActionPreference = 'Stop';",
  '$global:sequence = 0;',
  "function Format-Frame($type, $data) { '<{0}:{1}:{2}:{3}:{0}>' -f $global:sequence++, $type, $data, $data.Length };",
  "function Send-Ready { [Console]::WriteLine((Format-Frame 'ready' '')) };",
  'function Read-Block {',
  '$text = New-Object Text.StringBuilder;',
  "while (($line = [Console]::ReadLine()) -ne '.') {",
  "if ($null -eq $line) { exit } elseif ($line -eq '?') { Send-Ready } else { [void]$text.Append($line) } };",
  '[Text.Encoding]::UTF8.GetString([Convert]::FromBase64String($text.ToString())) };',
  'Send-Ready;',
  'Invoke-Expression (Read-Block)',
].join(' ');

export const windowsRunner = `
$blocks = @(Read-Block)
while (($block = Read-Block) -cne 'run') { $blocks += $block }

$env:HANDRAIL_LOADER = @'
${windowsLoader}
'@
# This process may have been started through Sysnative, which only 32-bit processes can resolve.
$powerShellPath = Join-Path $PSHOME (Get-Process -Id $PID).Name
# cmd.exe joins stdout and stderr into one pipe, which keeps their order. The child has its own hidden
# console, so it can neither paint on this one nor read the acknowledgements.
$startInfo = New-Object Diagnostics.ProcessStartInfo $env:ComSpec
$startInfo.Arguments = '/d /c ' + $powerShellPath + ' -NoLogo -NoProfile -NonInteractive' +
  ' -ExecutionPolicy Bypass -InputFormat None -Command Invoke-Expression $env:HANDRAIL_LOADER 2>&1'
$startInfo.WorkingDirectory = [IO.Path]::GetPathRoot($env:ComSpec)
$startInfo.UseShellExecute = $false
$startInfo.CreateNoWindow = $true
$startInfo.RedirectStandardInput = $true
$startInfo.RedirectStandardOutput = $true
$child = [Diagnostics.Process]::Start($startInfo)
$encodedBlocks = $blocks | ForEach-Object { [Convert]::ToBase64String([Text.Encoding]::UTF8.GetBytes($_)) }
$child.StandardInput.Write($encodedBlocks -join ',')
$child.StandardInput.Close()

# A frame fits one row and a message fits the screen, so nothing wraps or scrolls away before it is painted.
# A frame holds whole base64 groups, so each one decodes alone.
$groupsPerFrame = [Math]::Max(10, [int]([Console]::WindowWidth / 4) - 10)
$frameLength = 4 * $groupsPerFrame
$maxMessageBytes = 3 * $groupsPerFrame * [Math]::Max(20, [Console]::WindowHeight - 4)
$buffer = New-Object byte[] ([int]($maxMessageBytes / 6))

function Read-Acknowledgement {
  while ([Console]::KeyAvailable) {
    $key = [Console]::ReadKey($true).KeyChar
    if ($key -eq 'c') { exit }
    if ($key -eq 'a') { return $true }
  }
  $false
}

# Prints the message's frames, and prints them again until the server acknowledges the last one.
function Send-Message($type, $text) {
  $frames = for ($offset = 0; $offset -lt $text.Length; $offset += $frameLength) {
    $data = $text.Substring($offset, [Math]::Min($frameLength, $text.Length - $offset))
    $frameType = if ($offset + $frameLength -lt $text.Length) { 'part' } else { $type }
    Format-Frame $frameType $data
  }
  while ($true) {
    [Console]::WriteLine($frames -join [Environment]::NewLine)
    $stopwatch = [Diagnostics.Stopwatch]::StartNew()
    while ($stopwatch.ElapsedMilliseconds -lt 2000) {
      if (Read-Acknowledgement) { return }
      [Threading.Thread]::Sleep(2)
    }
  }
}

try {
  $stream = $child.StandardOutput.BaseStream
  $read = $stream.ReadAsync($buffer, 0, $buffer.Length)
  $hasEnded = $false
  while (-not $hasEnded) {
    [void](Read-Acknowledgement)
    # A process that the script left running holds the pipe open, so silence after the exit also ends the output.
    $hadExited = $child.HasExited
    $hasEnded = -not $read.Wait(500) -and $hadExited
    $message = New-Object IO.MemoryStream
    while (-not $hasEnded -and $message.Length + $buffer.Length -le $maxMessageBytes -and $read.Wait(1)) {
      $hasEnded = $read.Result -eq 0
      $message.Write($buffer, 0, $read.Result)
      $read = $stream.ReadAsync($buffer, 0, $buffer.Length)
    }
    if ($message.Length) { Send-Message 'output' ([Convert]::ToBase64String($message.ToArray())) }
  }
  while (-not $child.WaitForExit(100)) { [void](Read-Acknowledgement) }
  Send-Message 'exit' ([string]$child.ExitCode)
} finally {
  if (-not $child.HasExited) { taskkill.exe /PID $child.Id /T /F }
}
`;
