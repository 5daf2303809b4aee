export function DeviceScreen(): null {
  return null;
}
