import type { Ticket } from '@handrail/contract';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { ticketPriorityLabels, ticketStatusLabels } from '../../records/labels';
import { Badge } from '../../ui/Badge';
import { useDateFormatter } from '../../ui/dateFormatter';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useHasPermission } from '../../workspace/useProfile';
import { TicketControls } from './TicketControls';

export function TicketSummary({ ticket }: { ticket: Ticket }): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const canUpdate = useHasPermission('ticket.update');
  const priority = ticketPriorityLabels[ticket.priority];
  return (
    <Stack surface padding="lg" gap="sm">
      <Stack gap="xs">
        <Text variant="title" heading selectable>
          {ticket.subject}
        </Text>
        <Text variant="secondary">{`#${ticket.number} · Opened ${formatDateTime(ticket.createdAt)}`}</Text>
      </Stack>
      {canUpdate ? (
        <TicketControls ticket={ticket} />
      ) : (
        <Stack direction="row" gap="sm" wrap>
          <Badge {...ticketStatusLabels[ticket.status]} />
          <Badge label={`${priority.label} priority`} tone={priority.tone} />
          <Badge label={ticket.assigneeName ?? 'Unassigned'} icon={User} />
        </Stack>
      )}
    </Stack>
  );
}
