import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, type ReactElement, type SubmitEvent } from 'react';
import { sendIncomingMail, workspaceQuery, type SentMail } from './devRoutes';

interface MailFormProps {
  inReplyTo?: SentMail;
}

/** Sends a message to the workspace's support mailbox. */
export function MailForm({ inReplyTo }: MailFormProps): ReactElement {
  const contactListId = useId();
  const contactEmails = useQuery(workspaceQuery).data?.contactEmails ?? [];
  const delivery = useMutation({ mutationFn: sendIncomingMail });

  function submitMail(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    const form = event.currentTarget;
    const fields = Object.fromEntries(new FormData(form)) as Record<'from' | 'subject' | 'text', string>;
    delivery.mutate({ ...fields, inReplyToId: inReplyTo?.id }, { onSuccess: () => form.reset() });
  }

  return (
    <form className="fields" onSubmit={submitMail}>
      <label className="field">
        <span>From</span>
        <input
          name="from"
          type="email"
          required
          list={contactListId}
          defaultValue={inReplyTo?.to ?? contactEmails[0]}
        />
      </label>
      <datalist id={contactListId}>
        {contactEmails.map((email) => (
          <option key={email} value={email} />
        ))}
      </datalist>
      <label className="field">
        <span>Subject</span>
        <input name="subject" required defaultValue={inReplyTo?.subject.replace(/^(Re: )?/, 'Re: ')} />
      </label>
      <textarea name="text" required rows={3} aria-label="Message" placeholder="Message" />
      <div className="field">
        <span role="status" className="muted">
          {delivery.isSuccess && 'Sent to the support mailbox'}
        </span>
        <button disabled={delivery.isPending}>{inReplyTo ? 'Send reply' : 'Send'}</button>
      </div>
      {delivery.error && <p role="alert">{delivery.error.message}</p>}
    </form>
  );
}
