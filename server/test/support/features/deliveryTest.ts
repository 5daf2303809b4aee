import { test as baseTest } from 'vitest';
import { startNtfySink, type NtfySink } from '../services/ntfySink';
import { startWorkspace, type Workspace } from '../workspace';

/** A workspace with mail and ntfy, which sends only when the test calls `runDelivery`. */
export const test = baseTest.extend<{ ntfyToken: string; ntfySink: NtfySink; workspace: Workspace }>({
  ntfyToken: 'tk_publisher',
  ntfySink: async ({ ntfyToken }, use) => {
    const ntfySink = await startNtfySink(ntfyToken);
    await use(ntfySink);
    await ntfySink.stop();
  },
  workspace: async ({ ntfySink, ntfyToken }, use) => {
    const settings = { ntfy: { url: ntfySink.url, token: ntfyToken } };
    const workspace = await startWorkspace({ hasBackgroundWork: false, settings });
    await use(workspace);
    await workspace.stop();
  },
});

export async function runDelivery(workspace: Workspace) {
  await workspace.runPeriodicTask('deliverNotifications:email');
  await workspace.runPeriodicTask('deliverNotifications:ntfy');
}

export function listSubjects({ mailSink }: Workspace) {
  return mailSink.messages.map(({ subject }) => subject);
}
