export function AlertScreen(): null {
  return null;
}
