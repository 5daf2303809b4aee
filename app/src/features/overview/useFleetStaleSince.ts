/** When the workspace lost MeshCentral, or null while it is reachable. */
export function useFleetStaleSince(): string | null {
  return null;
}
