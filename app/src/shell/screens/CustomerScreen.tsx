export function CustomerScreen(): null {
  return null;
}
