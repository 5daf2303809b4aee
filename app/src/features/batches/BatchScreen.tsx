export function BatchScreen(): null {
  return null;
}
