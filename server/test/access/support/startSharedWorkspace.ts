import { afterAll } from 'vitest';
import { startNtfySink } from '../../support/services/ntfySink';
import { startWorkspace, type WorkspaceOptions } from '../../support/workspace';

/** A workspace with mail and ntfy for all the tests of a file. It has no background work. */
export async function startSharedWorkspace(options: WorkspaceOptions = {}) {
  const token = `tk_${crypto.randomUUID()}`;
  const ntfySink = await startNtfySink(token);
  const settings = { ntfy: { url: ntfySink.url, token } };
  const workspace = await startWorkspace({ hasBackgroundWork: false, settings, ...options });
  afterAll(async () => {
    await workspace.stop();
    await ntfySink.stop();
  });
  return { ...workspace, ntfySink };
}
