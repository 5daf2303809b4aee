export function RemoteAppScreen(): null {
  return null;
}
