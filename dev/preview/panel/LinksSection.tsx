import type { ReactElement } from 'react';
import { usePhoneState, type PhoneProps } from '../usePhoneState';
import { PanelSection } from './PanelSection';
import { Toggle } from './Toggle';

const viewers = [
  { scheme: 'handrail-remote', label: 'Companion viewer installed' },
  { scheme: 'rustdesk', label: 'RustDesk installed' },
];

export function LinksSection({ phone }: PhoneProps): ReactElement {
  const { controls } = phone;
  const { installedSchemes, openedUrls } = usePhoneState(phone);

  // Installing an app means leaving this one, and the app detects viewers when it returns to the foreground.
  function setViewerInstalled(scheme: string, isInstalled: boolean): void {
    controls.moveToBackground();
    controls.setSchemeInstalled(scheme, isInstalled);
    controls.moveToForeground();
  }

  return (
    <PanelSection title="Viewers and links" count={openedUrls.length}>
      {viewers.map(({ scheme, label }) => (
        <Toggle
          key={scheme}
          label={label}
          checked={installedSchemes.includes(scheme)}
          onChange={(isInstalled) => setViewerInstalled(scheme, isInstalled)}
        />
      ))}
      <form className="field" action={(form) => controls.openIncomingLink(String(form.get('url')))}>
        <input
          name="url"
          type="url"
          required
          aria-label="Link to open in the app"
          placeholder="handrail://…"
        />
        <button>Open in app</button>
      </form>
      {openedUrls.length === 0 && <p className="muted">Links that the app opens are listed here.</p>}
      {openedUrls.toReversed().map((url, index) => (
        <code key={index} className="card">
          {url}
        </code>
      ))}
    </PanelSection>
  );
}
