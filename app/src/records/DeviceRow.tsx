import type { Device } from '@handrail/contract';
import Monitor from 'lucide-react-native/icons/monitor';
import Server from 'lucide-react-native/icons/server';
import { memo, type ReactElement } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { Row, type RowProps } from '../ui/Row';
import { StatusLabel } from '../ui/StatusLabel';
import { deviceStatusLabels } from './labels';

/** Drops the vendor, edition and build of Windows, which would make most rows wrap. */
function shortenOsName(os: string): string {
  return /Windows (Server )?[\d.]+( R2)?/.exec(os)?.[0] ?? os;
}

/** A fault comes first, so that a long customer name cannot truncate it. */
function describeDevice({ statusReason, customerName, os }: Device, hidesCustomer: boolean): string {
  if (hidesCustomer) return statusReason ?? shortenOsName(os);
  return statusReason ? `${statusReason} · ${customerName}` : `${customerName} · ${shortenOsName(os)}`;
}

export const DeviceRow = memo(function DeviceRow({
  device,
  hidesCustomer = false,
  ...rowProps
}: { device: Device; hidesCustomer?: boolean } & Partial<RowProps>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row
      icon={device.platform === 'linux' || /server/i.test(device.os) ? Server : Monitor}
      title={device.name}
      subtitle={describeDevice(device, hidesCustomer)}
      trailing={<StatusLabel {...deviceStatusLabels[device.status]} />}
      onPress={() => navigation.navigate('Device', { id: device.id })}
      {...rowProps}
    />
  );
});
