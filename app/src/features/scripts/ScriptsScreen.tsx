export function ScriptsScreen(): null {
  return null;
}
