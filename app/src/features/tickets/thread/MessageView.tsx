import type { TicketMessage } from '@handrail/contract';
import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { useDateFormatter } from '../../../ui/dateFormatter';
import { Icon } from '../../../ui/Icon';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { DeliveryStatus, type MessageProps } from './DeliveryStatus';
import { FoldedText } from './FoldedText';

const badgesByKind: Partial<Record<TicketMessage['kind'], ComponentProps<typeof Badge>>> = {
  note: { label: 'Private note', tone: 'warning', icon: Lock },
  reply: { label: 'Reply' },
  autoReply: { label: 'Automatic reply' },
};

function MessageHeader({ message }: { message: TicketMessage }): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const { kind, authorName, email, createdAt } = message;
  const badge = badgesByKind[kind];
  // A sender chooses their own display name, so the address is shown beside it.
  const senderAddress = kind !== 'reply' && email !== authorName && email;
  return (
    <Stack>
      <Stack direction="row" justify="space-between" gap="xs" wrap>
        <Text variant="headline">{authorName}</Text>
        {badge && <Badge {...badge} />}
      </Stack>
      <Text variant="caption">{[formatDateTime(createdAt), senderAddress].filter(Boolean).join(' · ')}</Text>
    </Stack>
  );
}

export function MessageView({ ticketId, message }: MessageProps): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const { colors, tones } = useTheme();
  const { kind, body, quotedText, jobOutput } = message;
  if (kind === 'event') {
    return (
      <Stack paddingHorizontal="lg" paddingVertical="sm">
        <Text variant="caption">{`${message.authorName} ${body} · ${formatDateTime(message.createdAt)}`}</Text>
      </Stack>
    );
  }

  return (
    <View style={{ backgroundColor: kind === 'note' ? tones.warning.tint : colors.surface }}>
      <Stack paddingHorizontal="lg" paddingVertical="md" gap="sm">
        <MessageHeader message={message} />
        {body ? <Text selectable>{body}</Text> : <Text tone="neutral">No text</Text>}
        {message.attachmentNames.map((name, index) => (
          <Stack key={index} direction="row" gap="xs">
            <Icon icon={Paperclip} tone="neutral" size={16} />
            <Text variant="secondary">{name}</Text>
          </Stack>
        ))}
        {quotedText && (
          <FoldedText name="quoted text">
            <Text variant="secondary" selectable>
              {quotedText}
            </Text>
          </FoldedText>
        )}
        {jobOutput && (
          <FoldedText name="output">
            <Text mono selectable>
              {jobOutput}
            </Text>
          </FoldedText>
        )}
        {message.isTruncated && (
          <Text variant="caption">
            {kind === 'note'
              ? 'Only the end of the output is kept here.'
              : 'This e-mail was too large to show in full. All of it is in the support mailbox.'}
          </Text>
        )}
        {kind === 'reply' && <DeliveryStatus ticketId={ticketId} message={message} />}
      </Stack>
    </View>
  );
}
