import type { DeviceCounts } from '@handrail/contract';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { CountTile } from '../ui/CountTile';
import { Stack } from '../ui/Stack';
import { StackedBar } from '../ui/StackedBar';
import { deviceStatusesWorstFirst, deviceStatusLabels } from './labels';

/** A health bar above one count for each status, which opens the list of those devices. */
export function DeviceCountsBar({
  counts,
  customerId,
}: {
  counts: DeviceCounts;
  customerId?: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const segments = deviceStatusesWorstFirst.map((status) => ({
    status,
    count: counts[status],
    ...deviceStatusLabels[status],
  }));
  return (
    <Stack gap="sm" padding="lg">
      <StackedBar label="Devices by status" segments={segments} />
      <Stack direction="row" wrap>
        {segments.map(({ status, ...tile }) => (
          <CountTile
            key={status}
            {...tile}
            onPress={() => navigation.push('Devices', { customerId, status })}
          />
        ))}
      </Stack>
    </Stack>
  );
}
