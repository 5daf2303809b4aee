import type { Device } from '@handrail/contract';
import Eye from 'lucide-react-native/icons/eye';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { QueryStatus } from '../../records/QueryView';
import { useDateFormatter } from '../../ui/dateFormatter';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useResponse } from '../../workspace/queries/useResponse';
import { useWrite } from '../../workspace/queries/useWrite';
import { useHasPermission } from '../../workspace/useProfile';
import { MaintenanceRow } from './MaintenanceRow';
import { OfflineWatchRow } from './OfflineWatchRow';

export function DeviceMonitoring({ device }: { device: Device }): ReactElement | null {
  const { formatDateTime } = useDateFormatter();
  const { id } = device;
  const navigation = useAppNavigation();
  const canWatch = useHasPermission('device.watch');
  const query = useResponse('getDeviceMonitoring', { id });
  const unwatch = useWrite('updateServiceWatch', { successMessage: 'Stopped watching' });
  if (device.removedAt) return null;
  if (!query.data) {
    return (
      <Section title="Monitoring">
        <QueryStatus query={query} compact />
      </Section>
    );
  }

  const { isWatched, maintenanceUntil, customerMaintenanceUntil, watchedServices } = query.data;
  return (
    <Section title="Monitoring">
      <OfflineWatchRow deviceId={id} isWatched={isWatched} />
      {watchedServices.map(({ name, displayName }) => (
        <Row
          key={name}
          icon={Eye}
          title={`Alert when ${displayName} stops`}
          control={
            canWatch && (
              <IconButton
                icon={X}
                label={`Stop watching ${displayName}`}
                disabled={unwatch.isDisabled}
                onPress={() => unwatch.submit({ id, serviceName: name, isWatched: false })}
              />
            )
          }
        />
      ))}
      <MaintenanceRow endpoint="updateDeviceMaintenance" id={id} maintenanceUntil={maintenanceUntil} />
      {customerMaintenanceUntil && (
        <Row
          chevron
          icon={Wrench}
          iconTone="warning"
          title={`${device.customerName} is in maintenance`}
          subtitle={`Alerts paused until ${formatDateTime(customerMaintenanceUntil)}`}
          onPress={() => navigation.navigate('Customer', { id: device.customerId })}
        />
      )}
    </Section>
  );
}
