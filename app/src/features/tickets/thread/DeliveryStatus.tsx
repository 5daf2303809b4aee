import type { TicketMessage } from '@handrail/contract';
import type { ReactElement } from 'react';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { useWrite } from '../../../workspace/queries/useWrite';
import { useHasPermission } from '../../../workspace/useProfile';

export interface MessageProps {
  ticketId: string;
  message: TicketMessage;
}

function FailureNotice({ ticketId, message }: MessageProps): ReactElement {
  const canResend = useHasPermission('ticket.update');
  const resend = useWrite('resendTicketReply');
  const resendAction = {
    label: 'Send again',
    loading: resend.isPending,
    disabled: resend.isDisabled,
    onPress: () => resend.submit({ ticketId, id: message.id }),
  };
  return (
    <Notice
      tone="critical"
      title={`Not delivered to ${message.email}`}
      text={message.deliveryError ?? ''}
      actions={canResend ? [resendAction] : undefined}
    />
  );
}

export function DeliveryStatus({ ticketId, message }: MessageProps): ReactElement {
  const { deliveryState, deliveryError, email } = message;
  switch (deliveryState) {
    case 'failed':
      return <FailureNotice ticketId={ticketId} message={message} />;
    case 'pending':
      if (deliveryError)
        return <Notice tone="warning" title={`Still trying to reach ${email}`} text={deliveryError} />;
      return <Text variant="caption">{`Sending to ${email}…`}</Text>;
    case 'sent':
      return <Text variant="caption" tone="positive">{`Sent to ${email}`}</Text>;
    case 'unknown':
      return <Text variant="caption">Delivery unknown</Text>;
    case null:
      return <Text variant="caption">Not e-mailed: the ticket had no requester</Text>;
  }
}
