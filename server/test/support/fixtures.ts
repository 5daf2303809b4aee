import { test as baseTest } from 'vitest';
import { startWorkspace, type Workspace, type WorkspaceOptions } from './workspace';

/** A `test` that gives each test its own workspace, started with `options`. */
export function createWorkspaceTest(options: WorkspaceOptions) {
  return baseTest.extend<{ workspaceOptions: WorkspaceOptions; workspace: Workspace }>({
    workspaceOptions: options,
    workspace: async ({ workspaceOptions }, use) => {
      const workspace = await startWorkspace(workspaceOptions);
      await use(workspace);
      await workspace.stop();
    },
  });
}

export const test = createWorkspaceTest({});
