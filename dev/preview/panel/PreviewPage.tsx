import { useRef, useState, type ReactElement } from 'react';
import { hasWorkspaceServer } from '../page';
import type { PhoneHandle } from '../usePhoneState';
import { LinksSection } from './LinksSection';
import { MailSection } from './MailSection';
import { NotificationsSection } from './NotificationsSection';
import { PhoneSection } from './PhoneSection';
import { SecuritySection } from './SecuritySection';
import { WorkspaceSection } from './WorkspaceSection';

export function PreviewPage(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneHandle>();

  function connectToPhone(): void {
    const launchedPhone = iframeRef.current?.contentWindow?.phone;
    if (!launchedPhone) return;
    const { controls, getState, subscribe } = launchedPhone;
    setPhone({ controls, getState, subscribe });
  }

  return (
    <div className="preview">
      {/* An iframe gives the app a phone-sized window, which its modals and dimensions depend on. */}
      <iframe
        ref={iframeRef}
        title="Handrail on a simulated phone"
        src="phone.html"
        onLoad={connectToPhone}
      />
      <section className="panel" aria-label="Development panel">
        <header>
          <h1>Handrail preview</h1>
          <p className="muted">
            {hasWorkspaceServer
              ? 'Sign in with one of the accounts below. The controls work the simulated phone and fleet.'
              : 'No workspace server is running, so choose “Explore demo”. The controls work the simulated phone.'}
          </p>
        </header>
        {hasWorkspaceServer && <WorkspaceSection />}
        {phone && (
          <>
            <PhoneSection
              phone={phone}
              onRelaunch={() => iframeRef.current?.contentWindow?.location.reload()}
            />
            <SecuritySection phone={phone} />
            <NotificationsSection phone={phone} />
            <LinksSection phone={phone} />
          </>
        )}
        {hasWorkspaceServer && <MailSection />}
      </section>
    </div>
  );
}
