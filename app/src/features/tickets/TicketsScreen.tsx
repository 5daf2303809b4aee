import {
  liveTicketStatuses,
  ticketStatuses,
  type TicketPriority,
  type TicketStatus,
} from '@handrail/contract';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { HeaderActions } from '../../navigation/HeaderActions';
import type { ScreenProps } from '../../navigation/routes';
import { listOptions, ticketStatusLabels } from '../../records/labels';
import { OwnerCaption } from '../../records/OwnerCaption';
import { RecordList } from '../../records/RecordList';
import { TicketRow } from '../../records/TicketRow';
import { ChipRow } from '../../ui/ChipRow';
import { FilterMenu } from '../../ui/FilterMenu';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { useRecords } from '../../workspace/queries/useRecords';
import { useHasPermission, useProfile } from '../../workspace/useProfile';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';
import { priorityOptions } from './priorityOptions';

const statusFilters = [
  { value: undefined, label: 'Active' },
  ...listOptions(ticketStatuses, ticketStatusLabels),
];
const priorityFilters = [{ value: undefined, label: 'Any priority' }, ...priorityOptions];

const noTickets = {
  icon: Inbox,
  title: 'No active tickets',
  text: 'Mail to the support address arrives here.',
};
const noMatches = { title: 'No tickets match', text: 'Try other filters.' };

export function TicketsScreen({ route, navigation }: ScreenProps<'Tickets'>): ReactElement {
  const { customerId } = route.params;
  const { user } = useProfile();
  const canCreate = useHasPermission('ticket.create');
  const isOnline = useIsOnline();
  const [assigneeId, setAssigneeId] = useState<string>();
  const [status, setStatus] = useState<TicketStatus>();
  const [priority, setPriority] = useState<TicketPriority>();
  const query = useRecords('ticket', {
    customerId,
    assigneeId,
    status: status ? [status] : liveTicketStatuses,
    priority: priority && [priority],
  });
  const assigneeFilters = [
    { value: undefined, label: 'Anyone' },
    { value: user.id, label: 'Mine' },
    { value: 'none', label: 'Unassigned' },
  ];

  return (
    <Screen scroll={false}>
      {canCreate && (
        <HeaderActions>
          <IconButton
            icon={Plus}
            label="New ticket"
            disabled={!isOnline}
            onPress={() => navigation.navigate('NewTicket', { customerId })}
          />
        </HeaderActions>
      )}
      <RecordList
        query={query}
        header={
          <>
            {customerId && <OwnerCaption kind="customer" id={customerId} />}
            <Stack surface paddingVertical="xs">
              <ChipRow>
                <FilterMenu label="Status" options={statusFilters} value={status} onChange={setStatus} />
                <FilterMenu
                  label="Assignee"
                  options={assigneeFilters}
                  value={assigneeId}
                  onChange={setAssigneeId}
                />
                <FilterMenu
                  label="Priority"
                  options={priorityFilters}
                  value={priority}
                  onChange={setPriority}
                />
              </ChipRow>
            </Stack>
          </>
        }
        empty={assigneeId || status || priority ? noMatches : noTickets}
        renderRow={(ticket) => <TicketRow ticket={ticket} />}
      />
    </Screen>
  );
}
