export function WorkspacePolicyScreen(): null {
  return null;
}
