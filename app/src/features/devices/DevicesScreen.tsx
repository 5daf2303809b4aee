import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { DeviceList } from '../../records/DeviceList';
import { deviceStatusesWorstFirst, deviceStatusLabels, listOptions } from '../../records/labels';
import { OwnerCaption } from '../../records/OwnerCaption';
import { FilterChips } from '../../ui/FilterChips';
import { Stack } from '../../ui/Stack';
import { useRecords } from '../../workspace/queries/useRecords';

const statusOptions = [
  { value: undefined, label: 'All' },
  ...listOptions(deviceStatusesWorstFirst, deviceStatusLabels),
];

export function DevicesScreen({ route, navigation }: ScreenProps<'Devices'>): ReactElement {
  const { customerId, status } = route.params;
  return (
    <DeviceList
      query={useRecords('device', { customerId, status: status && [status] })}
      empty={{ icon: Monitor, title: status ? 'No device has this status' : 'No devices' }}
      header={
        <>
          {customerId && <OwnerCaption kind="customer" id={customerId} />}
          <Stack surface paddingVertical="xs">
            <FilterChips
              label="Status"
              options={statusOptions}
              value={status}
              onChange={(value) => navigation.setParams({ status: value })}
            />
          </Stack>
        </>
      }
    />
  );
}
