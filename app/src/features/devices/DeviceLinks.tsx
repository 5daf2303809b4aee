import type { Device } from '@handrail/contract';
import Activity from 'lucide-react-native/icons/activity';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useHasPermission } from '../../workspace/useProfile';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';

export function DeviceLinks({ device }: { device: Device }): ReactElement {
  const { push } = useAppNavigation();
  const canCreateTicket = useHasPermission('ticket.create');
  const isOnline = useIsOnline();
  const { id: deviceId, customerId } = device;
  const isDeviceOffline = device.status === 'offline';
  return (
    <Section>
      <Row
        chevron
        icon={Activity}
        title="Processes"
        subtitle={isDeviceOffline && 'The device is offline'}
        disabled={isDeviceOffline}
        onPress={() => push('Processes', { deviceId })}
      />
      <Row chevron icon={Clock} title="Timeline" onPress={() => push('Timeline', { deviceId })} />
      <Row
        chevron
        icon={Briefcase}
        title={device.customerName}
        onPress={() => push('Customer', { id: customerId })}
      />
      {canCreateTicket && (
        <Row
          chevron
          icon={TicketPlus}
          title="New ticket"
          disabled={!isOnline}
          onPress={() => push('NewTicket', { customerId, deviceId })}
        />
      )}
    </Section>
  );
}
