import { Linking } from 'react-native';
import { createEventQueue } from '../ports/eventQueue';
import type { Links } from '../ports/interaction';

async function openUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

export function createLinks(): Links {
  const incomingLinks = createEventQueue<string>();
  let reportedInitialUrl: string | null = null;

  function reportLink(url: string | null): void {
    if (url?.startsWith('handrail://')) incomingLinks.emit(url);
  }

  async function reportInitialLink(): Promise<void> {
    const initialUrl = await Linking.getInitialURL().catch(() => null);
    if (initialUrl === reportedInitialUrl) return;
    reportedInitialUrl = initialUrl;
    reportLink(initialUrl);
  }

  Linking.addEventListener('url', ({ url }) => reportLink(url));

  return {
    canOpenScheme: (scheme) => Linking.canOpenURL(`${scheme}://`).catch(() => false),
    openUrl,
    subscribeToIncoming(listener) {
      // Android can start a new activity, with a new initial URL, in a process that is already running.
      void reportInitialLink();
      return incomingLinks.subscribe(listener);
    },
  };
}
