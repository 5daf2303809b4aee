import type { Device } from '@handrail/contract';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../records/currentTime';
import { deviceStatusLabels } from '../../records/labels';
import { useDateFormatter } from '../../ui/dateFormatter';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { StatusLabel } from '../../ui/StatusLabel';
import { Text } from '../../ui/Text';

export function DeviceSummary({ device }: { device: Device }): ReactElement {
  const { formatDateTime, formatRelativeTime } = useDateFormatter();
  const nowMs = useCurrentTime();
  const lastSeen =
    device.status === 'offline'
      ? formatDateTime(device.lastSeen)
      : formatRelativeTime(device.lastSeen, nowMs);
  return (
    <Stack gap="xs">
      <Text variant="title" heading selectable>
        {device.name}
      </Text>
      <Text variant="secondary">{`${device.customerName} · ${device.os}`}</Text>
      <Stack direction="row" gap="sm" wrap>
        <StatusLabel {...deviceStatusLabels[device.status]} />
        <Text variant="secondary">{`Last seen ${lastSeen}`}</Text>
      </Stack>
      {device.removedAt && (
        <Notice
          text={`Removed from MeshCentral on ${formatDateTime(device.removedAt)}. Its history is kept.`}
        />
      )}
    </Stack>
  );
}
