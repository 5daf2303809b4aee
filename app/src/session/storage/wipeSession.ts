import type { Ports } from '../../ports/Ports';
import { databaseName } from './sessionDatabase';

// Without `poll` the next launch repeats the wipe, and without the keys nothing that remains is readable.
const itemNames = ['poll', 'key.open', 'key.gated', 'session', 'session.backup'] as const;

/** Removes every trace of the session from the phone. Never rejects: a failed step is reported and skipped. */
export async function wipeSession(ports: Ports): Promise<void> {
  const steps = [
    ...itemNames.map((name) => () => ports.secureStore.deleteItem(name)),
    () => ports.databases.deleteDatabase(databaseName),
    () => ports.backgroundTask.unregister(),
    () => ports.notifications.dismissAll(),
  ];
  for (const runStep of steps) await runStep().catch((error) => ports.crashReporter.reportError(error));
  ports.crashReporter.setUserId(null);
}
