import { expect } from 'vitest';
import { test } from '../../server/test/support/fixtures';
import { createTestTicket, listThread, replyAndWait } from '../../server/test/support/features/tickets';
import { createPanelRoutes } from './panelRoutes';

test("the panel's answer to a sent reply joins its thread", async ({ workspace }) => {
  const ticket = await createTestTicket(workspace);
  const { id, to, subject } = await replyAndWait(workspace, ticket);
  const routes = await createPanelRoutes({ ...workspace, accounts: [] });
  await routes.inject().post('/mail/incoming').body({ from: to, subject, text: 'Thanks', inReplyToId: id });
  expect((await listThread(workspace, ticket))[0]).toMatchObject({ kind: 'incoming', body: 'Thanks' });
});
