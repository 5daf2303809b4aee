import type { ReactElement } from 'react';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useRecord } from '../workspace/queries/useRecord';

/** Names the device or customer that a screen's content belongs to. */
export function OwnerCaption({ kind, id }: { kind: 'device' | 'customer'; id: string }): ReactElement | null {
  const owner = useRecord(kind, id).data;
  if (!owner) return null;
  return (
    <Stack paddingHorizontal="lg" paddingVertical="md">
      <Text variant="label">
        {'customerName' in owner ? `${owner.name} · ${owner.customerName}` : owner.name}
      </Text>
    </Stack>
  );
}
