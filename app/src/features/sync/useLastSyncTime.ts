/** When the last complete sync ended, or null before the first. */
export function useLastSyncTime(): string | null {
  return null;
}
