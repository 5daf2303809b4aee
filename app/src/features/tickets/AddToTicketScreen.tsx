import { liveTicketStatuses, type Job } from '@handrail/contract';
import Lock from 'lucide-react-native/icons/lock';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import { useState, type ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { QueryStatus } from '../../records/QueryView';
import { RecordList } from '../../records/RecordList';
import { TicketRow } from '../../records/TicketRow';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Separator } from '../../ui/Separator';
import { Stack } from '../../ui/Stack';
import { useRecord } from '../../workspace/queries/useRecord';
import { useRecords } from '../../workspace/queries/useRecords';
import { useWrite } from '../../workspace/queries/useWrite';

function TicketPicker({ job }: { job: Job }): ReactElement {
  const { customerId, deviceId } = job;
  const navigation = useAppNavigation();
  const [ticketId, setTicketId] = useState<string>();
  const query = useRecords('ticket', { customerId, status: liveTicketStatuses });
  const add = useWrite('addJobToTicket', {
    successMessage: 'Added as a private note',
    onSuccess: ({ ticket }) => navigation.isFocused() && navigation.replace('Ticket', { id: ticket.id }),
  });

  return (
    <Screen
      scroll={false}
      footer={
        <Button
          label="Add as private note"
          loading={add.isPending}
          disabled={add.isDisabled || !ticketId}
          onPress={() => ticketId && add.submit({ ticketId, jobId: job.id })}
        />
      }
    >
      <RecordList
        query={query}
        header={
          <>
            <Stack padding="lg">
              <Notice
                tone="warning"
                icon={Lock}
                title={`${job.label} on ${job.deviceName}`}
                text="Everyone on your team who sees the ticket can read the output, even if they can't open the job. The requester can't."
              />
            </Stack>
            <Separator />
            <Row
              chevron
              icon={TicketPlus}
              iconTone="accent"
              title="New ticket"
              disabled={add.isDisabled}
              onPress={() => navigation.push('NewTicket', { customerId, deviceId })}
            />
          </>
        }
        empty={{
          title: `No active tickets at ${job.customerName}`,
          text: 'Create one, then come back here.',
        }}
        renderRow={(ticket) => (
          <TicketRow
            ticket={ticket}
            selected={ticket.id === ticketId}
            onPress={() => setTicketId(ticket.id)}
          />
        )}
      />
    </Screen>
  );
}

export function AddToTicketScreen({ route }: ScreenProps<'AddToTicket'>): ReactElement {
  const query = useRecord('job', route.params.jobId);
  if (query.data) return <TicketPicker job={query.data} />;
  return (
    <Screen>
      <QueryStatus query={query} />
    </Screen>
  );
}
