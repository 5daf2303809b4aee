import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { sentMailQuery } from './devRoutes';
import { MailForm } from './MailForm';
import { PanelSection } from './PanelSection';

export function MailSection(): ReactElement {
  const { data: mails = [], error } = useQuery(sentMailQuery);
  return (
    <>
      <PanelSection title="Mail from the workspace" count={mails.length}>
        {error && <p role="alert">{error.message}</p>}
        {mails.length === 0 && (
          <p className="muted">Replies, codes and alerts that the server sends arrive here.</p>
        )}
        {mails.map((mail) => (
          <details key={mail.id} className="mail">
            <summary className="card">
              <strong>{mail.subject}</strong>
              <span className="muted">To {mail.to}</span>
              <span className="muted">{new Date(mail.receivedAt).toLocaleString()}</span>
            </summary>
            <p className="mail-text">{mail.text}</p>
            <MailForm inReplyTo={mail} />
          </details>
        ))}
      </PanelSection>
      <PanelSection title="Write as a customer">
        <MailForm />
      </PanelSection>
    </>
  );
}
