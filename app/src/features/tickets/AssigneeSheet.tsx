import type { Ticket } from '@handrail/contract';
import type { ReactElement } from 'react';
import { QueryStatus } from '../../records/QueryView';
import { OptionSheet } from '../../ui/OptionSheet';
import { useServerQuery } from '../../workspace/queries/serverQuery';
import { useProfile } from '../../workspace/useProfile';
import type { SheetState } from './useTicketEditor';

interface AssigneeSheetProps extends SheetState {
  ticket: Ticket;
  onSelect: (assigneeId: string | null) => void;
}

export function AssigneeSheet({ ticket, onSelect, ...sheetState }: AssigneeSheetProps): ReactElement {
  const { user } = useProfile();
  const query = useServerQuery('listAssignees', { customerId: ticket.customerId });
  const colleagues = query.data?.items.filter(({ id }) => id !== user.id) ?? [];
  const choices = [
    { id: user.id, name: `${user.name} (you)` },
    { id: null, name: 'Unassigned' },
    ...colleagues,
  ];
  return (
    <OptionSheet
      title="Assignee"
      {...sheetState}
      options={choices.map(({ id, name }) => ({
        label: name,
        checked: id === ticket.assigneeId,
        onSelect: () => onSelect(id),
      }))}
    >
      <QueryStatus query={query} compact />
    </OptionSheet>
  );
}
