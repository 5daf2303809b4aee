import type { Page, TicketMessage } from '@handrail/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { ScrolledTitle } from '../../navigation/ScrolledTitle';
import { QueryView } from '../../records/QueryView';
import { RecordList } from '../../records/RecordList';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { usePagedResponse } from '../../workspace/queries/usePagedResponse';
import { useRecord } from '../../workspace/queries/useRecord';
import { useHasPermission } from '../../workspace/useProfile';
import { Composer } from './thread/Composer';
import { MessageView } from './thread/MessageView';
import { TicketLinks } from './TicketLinks';
import { TicketSummary } from './TicketSummary';

const pollIntervalMs = 10_000;
const sendingPollIntervalMs = 1500;

function getThreadPollIntervalMs(thread: Page<TicketMessage> | undefined): number {
  const isSending = thread?.items.some(
    ({ deliveryState, deliveryError }) => deliveryState === 'pending' && !deliveryError,
  );
  return isSending ? sendingPollIntervalMs : pollIntervalMs;
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactElement {
  const { id } = route.params;
  const canUpdate = useHasPermission('ticket.update');
  const query = useRecord('ticket', id, { getPollIntervalMs: () => pollIntervalMs });
  const thread = usePagedResponse(
    'listTicketMessages',
    { ticketId: id },
    { getPollIntervalMs: getThreadPollIntervalMs },
  );

  return (
    <Screen key={id} scroll={false} footer={canUpdate && query.data && <Composer ticket={query.data} />}>
      <QueryView query={query}>
        {(ticket) => (
          <ScrolledTitle title={ticket.subject}>
            <RecordList
              query={thread}
              header={
                <>
                  <TicketSummary ticket={ticket} />
                  <TicketLinks ticket={ticket} />
                  <Stack paddingHorizontal="lg" paddingVertical="md">
                    <Text variant="label" heading>
                      Conversation, newest first
                    </Text>
                  </Stack>
                </>
              }
              empty={{ compact: true, title: 'No messages yet' }}
              // The key keeps a recycled row from showing another message's quotation unfolded.
              renderRow={(message) => <MessageView key={message.id} ticketId={id} message={message} />}
            />
          </ScrolledTitle>
        )}
      </QueryView>
    </Screen>
  );
}
