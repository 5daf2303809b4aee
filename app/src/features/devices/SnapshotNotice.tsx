import type { ReactElement } from 'react';
import { useDateFormatter } from '../../ui/dateFormatter';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';

export interface Snapshot<Item> {
  items: Item[];
  isLive: boolean;
  collectedAt: string;
}

/** Gives the age of a snapshot that was not read from the device just now. */
export function SnapshotNotice({
  snapshot,
}: {
  snapshot: Snapshot<unknown> | undefined;
}): ReactElement | null {
  const { formatDateTime } = useDateFormatter();
  const isOnline = useIsOnline();
  if (!snapshot || (snapshot.isLive && isOnline)) return null;
  return (
    <Stack paddingHorizontal="lg" paddingVertical="sm">
      <Text variant="caption">{`As of ${formatDateTime(snapshot.collectedAt)}`}</Text>
    </Stack>
  );
}
