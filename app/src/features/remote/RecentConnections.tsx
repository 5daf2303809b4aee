export function RecentConnections(): null {
  return null;
}
