import { App } from '../../../app/src/shell/App';
import { createBrowserStorage } from '../../phone/browserStorage';
import { createSimulatedPhone, type SimulatedPhone } from '../../phone/simulatedPhone';
import { hasWorkspaceServer, renderPage } from '../page';
import { SystemUi } from './SystemUi';
import './phone.css';

declare global {
  interface Window {
    /** For the panel, which reads it from the iframe, and for browser tests. */
    phone: SimulatedPhone;
  }
}

export function mountPhone(): void {
  window.phone = createSimulatedPhone({
    storage: createBrowserStorage(),
    settings: {
      workspaceSchemes: ['https', 'http'],
      defaultWorkspaceHost: hasWorkspaceServer ? `${location.origin}/api` : '',
    },
  });

  renderPage(
    <>
      <App ports={window.phone.ports} />
      <SystemUi phone={window.phone} />
    </>,
  );
}
