export function ProcessesScreen(): null {
  return null;
}
