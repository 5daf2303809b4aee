import type { Ports } from '../../app/src/ports/Ports';
import { createEventQueue } from '../../app/src/ports/eventQueue';
import type { PhoneStore } from './phoneState';

export interface InteractionControls {
  /** Installs or removes the app that handles `scheme`, for example `rustdesk` or `handrail-remote`. */
  setSchemeInstalled(scheme: string, isInstalled: boolean): void;
  /** Opens a `handrail://` link from another app, which brings the app to the foreground. */
  openIncomingLink(url: string): void;
}

const systemSchemes = ['http', 'https', 'mailto', 'tel', 'sms'];

export function createInteraction(store: PhoneStore): {
  ports: Pick<Ports, 'links' | 'clipboard' | 'toasts'>;
  controls: InteractionControls;
} {
  const incomingLinks = createEventQueue<string>();
  const listSchemes = (): string[] => [...systemSchemes, ...store.getState().installedSchemes];

  function showToast(kind: 'success' | 'error', message: string): void {
    store.setState((state) => ({ toasts: [...state.toasts, { kind, message }] }));
  }

  return {
    ports: {
      links: {
        canOpenScheme: async (scheme) => listSchemes().includes(scheme),
        async openUrl(url) {
          const hasHandler = listSchemes().some((scheme) => url.startsWith(`${scheme}:`));
          if (hasHandler) store.setState((state) => ({ openedUrls: [...state.openedUrls, url] }));
          return hasHandler;
        },
        subscribeToIncoming: incomingLinks.subscribe,
      },
      clipboard: { copyText: async (clipboardText) => store.setState({ clipboardText }) },
      toasts: {
        showSuccess: (message) => showToast('success', message),
        showError: (message) => showToast('error', message),
      },
    },
    controls: {
      setSchemeInstalled(scheme, isInstalled) {
        const otherSchemes = store.getState().installedSchemes.filter((installed) => installed !== scheme);
        store.setState({ installedSchemes: isInstalled ? [...otherSchemes, scheme] : otherSchemes });
      },
      openIncomingLink(url) {
        store.setState({ appState: 'active' });
        incomingLinks.emit(url);
      },
    },
  };
}
