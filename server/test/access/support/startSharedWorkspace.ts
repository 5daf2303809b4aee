import { afterAll, beforeEach } from 'vitest';
import { reportFleetStatus } from '../../../src/features/mirror/fleetStatus';
import { startNtfySink } from '../../support/services/ntfySink';
import { startWorkspace, type WorkspaceOptions } from '../../support/workspace';

/** A workspace with mail and ntfy for all the tests of a file. It has no background work. */
export async function startSharedWorkspace(options: WorkspaceOptions = {}) {
  const token = `tk_${crypto.randomUUID()}`;
  const ntfySink = await startNtfySink(token);
  const settings = { ntfy: { url: ntfySink.url, token } };
  const workspace = await startWorkspace({ hasBackgroundWork: false, settings, ...options });
  // Without a leader the report expires, which would change answers in the middle of a slow file.
  beforeEach(() => reportFleetStatus(workspace.services, true));
  afterAll(async () => {
    await workspace.stop();
    await ntfySink.stop();
  });
  return { ...workspace, ntfySink };
}
