// PowerShell source that must stay compatible with Windows PowerShell 5.1.

/**
 * As in sh, a script that does not call exit takes the status of its last command. Leaving a script block resets
 * $?, so Add-StatusCapture saves it after each statement that can be the last to run, finally clauses aside.
 */
const statusCaptureFunctions = `
function Find-LastStatement($block) {
  $statement = $block.Statements | Select-Object -Last 1
  if ($statement -is [Management.Automation.Language.IfStatementAst]) {
    foreach ($clause in $statement.Clauses) { Find-LastStatement $clause.Item2 }
    Find-LastStatement $statement.ElseClause
  } elseif ($statement -is [Management.Automation.Language.ForEachStatementAst]) {
    Find-LastStatement $statement.Body
  } elseif ($statement -is [Management.Automation.Language.TryStatementAst]) {
    Find-LastStatement $statement.Body
    foreach ($clause in $statement.CatchClauses) { Find-LastStatement $clause.Body }
  } elseif ($statement) {
    $statement
  }
}

function Find-StatementBeforeReturn($ast) {
  foreach ($return in $ast.FindAll({ $args[0] -is [Management.Automation.Language.ReturnStatementAst] }, $false)) {
    $index = $return.Parent.Statements.IndexOf($return)
    if ($index -gt 0 -and -not $return.Pipeline) { $return.Parent.Statements[$index - 1] }
  }
}

function Add-StatusCapture($source, $ast) {
  $statements = @(Find-StatementBeforeReturn $ast)
  foreach ($block in $ast.BeginBlock, $ast.ProcessBlock, $ast.EndBlock) { $statements += @(Find-LastStatement $block) }
  foreach ($extent in $statements | ForEach-Object { $_.Extent } | Sort-Object EndOffset -Descending) {
    # The stop-parsing token would take a semicolon as an argument.
    $separator = if ($extent.Text.Contains('--%')) { [Environment]::NewLine } else { '; ' }
    $source = $source.Insert($extent.EndOffset, $separator + '$global:HandrailSucceeded = $?;')
  }
  $source
}`;

/** Runs the script in the child process. Stdin holds the source and the assignments as comma-separated base64. */
export const windowsLoader = `
Remove-Item Env:HANDRAIL_LOADER
[Console]::OutputEncoding = $OutputEncoding = New-Object Text.UTF8Encoding $false
$ProgressPreference = 'SilentlyContinue'

# The script cannot see the variables and functions of this scope.
$HandrailScript = & {
  ${statusCaptureFunctions}

  $source, $assignments = ([Console]::In.ReadToEnd() -creplace '[^A-Za-z0-9+/=,]').Split(',') |
    ForEach-Object { [Text.Encoding]::UTF8.GetString([Convert]::FromBase64String($_)) }
  foreach ($assignment in $assignments) {
    $name, $value = $assignment -split '=', 2
    [Environment]::SetEnvironmentVariable($name, $value)
  }
  try {
    $ast = [scriptblock]::Create($source).Ast
    # PowerShell enforces #Requires only in a file.
    $requiredVersion = $ast.ScriptRequirements.RequiredPSVersion
    if ($requiredVersion -gt $Host.Version) { throw "This script requires PowerShell $requiredVersion." }
    foreach ($module in $ast.ScriptRequirements.RequiredModules) {
      Import-Module -FullyQualifiedName $module -ErrorAction Stop | Out-Null
    }
    [scriptblock]::Create((Add-StatusCapture $source $ast))
  } catch {
    [Console]::WriteLine($_.Exception.GetBaseException().Message)
    exit 1
  }
}

$global:HandrailSucceeded = $true
# The formatter buffers tables, and an exit discards its buffer unless it is ended explicitly.
$HandrailOutput = { Out-Default }.GetSteppablePipeline()
$HandrailOutput.Begin($true)
try {
  & $HandrailScript | & { process { $HandrailOutput.Process($_) } }
} catch {
  $HandrailOutput.Process(($_ | Out-String))
  exit 1
} finally {
  $HandrailOutput.End()
}
if ($global:HandrailSucceeded) { exit 0 }
# Windows PowerShell also sets $? to false when a successful program writes to a redirected stderr.
if ($LASTEXITCODE -or $Error[0].FullyQualifiedErrorId -like 'NativeCommandError*') { exit $LASTEXITCODE }
exit 1
`;
