import type { Customer } from '@handrail/contract';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { DeviceCountsBar } from '../../records/DeviceCountsBar';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { Separator } from '../../ui/Separator';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useHasPermission } from '../../workspace/useProfile';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';

export function CustomerSummary({ customer }: { customer: Customer }): ReactElement {
  const { id, name, deviceCount, deviceCounts } = customer;
  const navigation = useAppNavigation();
  const canEdit = useHasPermission('customer.update');
  const isOnline = useIsOnline();
  return (
    <Stack surface>
      <Stack direction="row" padding="lg" gap="md">
        <Stack flex gap="xs">
          <Text variant="title" heading>
            {name}
          </Text>
          <Text variant="secondary">{formatCount(deviceCount, 'device')}</Text>
        </Stack>
        {canEdit && (
          <Button
            compact
            variant="secondary"
            label="Edit"
            disabled={!isOnline}
            onPress={() => navigation.navigate('CustomerEditor', { id })}
          />
        )}
      </Stack>
      {deviceCount > 0 && (
        <>
          <Separator inset />
          <DeviceCountsBar counts={deviceCounts} customerId={id} />
        </>
      )}
      <Separator />
    </Stack>
  );
}
