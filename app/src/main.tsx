import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { pollInBackground } from './features/notifications/backgroundPoll';
import { defineBackgroundTask } from './native/backgroundTask';
import { createNativePorts } from './native/nativePorts';
import { App } from './shell/App';

const ports = createNativePorts();

function Root(): ReactElement {
  return <App ports={ports} />;
}

defineBackgroundTask(() => pollInBackground(ports));
registerRootComponent(Root);
