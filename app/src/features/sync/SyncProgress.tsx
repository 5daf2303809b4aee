export function SyncProgress(): null {
  return null;
}
