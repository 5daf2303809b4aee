import type { Ticket } from '@handrail/contract';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { memo, type ReactElement } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { Row, type RowProps } from '../ui/Row';
import { ticketPriorityLabels, ticketStatusLabels } from './labels';
import { StatusAndTime } from './StatusAndTime';

export const TicketRow = memo(function TicketRow({
  ticket,
  ...rowProps
}: { ticket: Ticket } & Partial<RowProps>): ReactElement {
  const navigation = useAppNavigation();
  const priority = ticketPriorityLabels[ticket.priority];
  const details = [
    `#${ticket.number}`,
    ticket.priority !== 'normal' && priority.label,
    ticket.customerName,
    ticket.assigneeName ?? 'Unassigned',
  ];
  return (
    <Row
      icon={TicketIcon}
      iconTone={priority.tone}
      title={ticket.subject}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<StatusAndTime status={ticketStatusLabels[ticket.status]} timestamp={ticket.updatedAt} />}
      maxLines={3}
      onPress={() => navigation.navigate('Ticket', { id: ticket.id })}
      {...rowProps}
    />
  );
});
