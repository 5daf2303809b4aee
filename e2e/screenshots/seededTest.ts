import { seedWorkspace } from '../../dev/seed/seedWorkspace';
import { test as base } from '../support/fixtures';

/** The workspace has the history that `npm run dev` starts with. */
export const test = base.extend({
  async workspace({ workspace }, use) {
    await seedWorkspace({ services: workspace.services, fleet: workspace.fleet, accounts: workspace });
    await use(workspace);
  },
});
