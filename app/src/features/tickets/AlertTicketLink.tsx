import type { Alert } from '@handrail/contract';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { QueryView } from '../../records/QueryView';
import { TicketRow } from '../../records/TicketRow';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useRecord } from '../../workspace/queries/useRecord';
import { useWrite } from '../../workspace/queries/useWrite';
import { useHasPermission } from '../../workspace/useProfile';

function LinkedTicket({ id }: { id: string }): ReactElement {
  return (
    <Section title="Ticket">
      <QueryView query={useRecord('ticket', id)} compact>
        {(ticket) => <TicketRow ticket={ticket} />}
      </QueryView>
    </Section>
  );
}

export function AlertTicketLink({ alert }: { alert: Alert }): ReactElement | null {
  const navigation = useAppNavigation();
  const canCreate = useHasPermission('ticket.create');
  const create = useWrite('createAlertTicket', {
    onSuccess: ({ id }) => navigation.isFocused() && navigation.push('Ticket', { id }),
  });

  if (alert.ticketId) return <LinkedTicket id={alert.ticketId} />;
  if (!canCreate) return null;
  return (
    <Section>
      <Row
        icon={TicketPlus}
        iconTone="accent"
        title="Create ticket"
        disabled={create.isDisabled || create.isPending}
        onPress={() => create.submit({ alertId: alert.id })}
      />
    </Section>
  );
}
