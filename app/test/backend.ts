import type { Gateway } from '../../dev/workspace/gateway';
import type { Workspace, WorkspaceOptions } from '../../server/test/support/workspace';

export interface Backend {
  workspace: Workspace;
  gateway: Gateway;
}

/** Defined by environment.js. */
declare const startBackend: (workspaceOptions?: WorkspaceOptions) => Promise<Backend>;

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Runs `cleanup` after the current test, before the cleanups that were added earlier. */
export function addTestCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

/** Starts the real server, on a database of its own and behind the fault gateway, for the current test. */
export async function startTestBackend(workspaceOptions?: WorkspaceOptions) {
  const backend = await startBackend(workspaceOptions);
  addTestCleanup(() => backend.workspace.stop());
  addTestCleanup(() => backend.gateway.stop());
  return backend;
}
