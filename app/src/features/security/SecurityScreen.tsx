export function SecurityScreen(): null {
  return null;
}
