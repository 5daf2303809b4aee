import type { Ticket } from '@handrail/contract';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Monitor from 'lucide-react-native/icons/monitor';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { CustomerPickerSheet } from '../../records/CustomerPickerSheet';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Separator } from '../../ui/Separator';
import { Stack } from '../../ui/Stack';
import { useHasPermission } from '../../workspace/useProfile';
import { RequesterSheet } from './RequesterSheet';
import { useTicketEditor } from './useTicketEditor';

export function TicketLinks({ ticket }: { ticket: Ticket }): ReactElement {
  const { push } = useAppNavigation();
  const { customerId, deviceId, deviceName, alertId, requesterName, requesterEmail } = ticket;
  const canUpdate = useHasPermission('ticket.update');
  const canMove = useHasPermission('customer.update') && !deviceId;
  const { openSheet, getSheetState, saveChanges, isDisabled, errorMessage } = useTicketEditor(ticket);

  return (
    <Stack surface>
      <Separator inset />
      {errorMessage && (
        <Stack padding="lg">
          <Notice tone="critical" text={errorMessage} />
        </Stack>
      )}
      <Row
        icon={User}
        title={requesterName ?? requesterEmail ?? 'No requester'}
        subtitle={requesterName && requesterEmail}
        control={
          canUpdate && (
            <IconButton
              icon={Pencil}
              label="Change requester"
              disabled={isDisabled}
              onPress={() => openSheet('requesterEmail')}
            />
          )
        }
      />
      <Row
        chevron={!canMove}
        icon={Briefcase}
        title={ticket.customerName}
        onPress={() => push('Customer', { id: customerId })}
        control={
          canMove && (
            <IconButton
              icon={ArrowRightLeft}
              label="Move to another customer"
              disabled={isDisabled}
              onPress={() => openSheet('customerId')}
            />
          )
        }
      />
      {deviceId && (
        <Row
          chevron
          icon={Monitor}
          title={deviceName ?? 'Device'}
          onPress={() => push('Device', { id: deviceId })}
        />
      )}
      {alertId && (
        <Row
          chevron
          icon={TriangleAlert}
          title="Linked alert"
          onPress={() => push('Alert', { id: alertId })}
        />
      )}
      <Separator />
      <RequesterSheet
        {...getSheetState('requesterEmail')}
        customerId={customerId}
        selectedEmail={requesterEmail}
        onSelect={(email) => saveChanges({ requesterEmail: email })}
      />
      <CustomerPickerSheet
        title="Move ticket to"
        {...getSheetState('customerId')}
        selectedId={customerId}
        onSelect={({ id }) => saveChanges({ customerId: id })}
      />
    </Stack>
  );
}
