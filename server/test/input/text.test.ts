import { foldText, isViewerLink } from '@handrail/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sendReply } from '../../src/features/tickets/mail/sendReply';
import { buildAccountRequest } from '../access/support/requests';
import { startSharedWorkspace } from '../access/support/startSharedWorkspace';
import { getDatabaseEnvironment, runAdmin } from '../support/commandLine';
import { runDelivery } from '../support/features/deliveryTest';
import { notifyAccounts } from '../support/features/notifications';
import { createTestTicket, deliverMail, listThread, requesterEmail } from '../support/features/tickets';
import { oddText } from './support/arbitraries';

const workspace = await startSharedWorkspace({ fleetSize: 11 });
const { admin, mailSink, ntfySink } = workspace;
const { controls } = workspace.fleet;
const device = await workspace.findDevice('SRV-DC-01');

/** The letters keep the text from being trimmed or blank. */
const text = oddText.map((middle) => `x${middle}y`);

function checkEveryText(predicate: (value: string) => Promise<void>, numRuns = 25) {
  return fc.assert(fc.asyncProperty(text, predicate), { seed: 1, numRuns });
}

async function addOddDevices() {
  const names = fc.sample(oddText, { seed: 1, numRuns: 60 });
  for (const name of names) controls.addDevice({ name });
  await workspace.reconcile();
  return names;
}

function describeLatestMail() {
  const { to, parsed } = mailSink.messages.at(-1)!;
  return { to, headerNames: parsed.headerLines.map(({ key }) => key) };
}

async function mailReply(ticket: { id: string }, body: string) {
  const { message } = await admin.createTicketMessage({ ticketId: ticket.id, kind: 'reply', body });
  await sendReply(workspace.services, { messageId: message.id });
  return describeLatestMail();
}

test('text in a column comes back unchanged', () =>
  checkEveryText(async (body) => {
    expect(await admin.createNote({ deviceId: device.id, body })).toMatchObject({ body });
  }));

test("a command's text comes back unchanged from a JSON column", () =>
  checkEveryText(async (command) => {
    const parameters = { shell: 'powershell', command } as const;
    const job = await admin.runAction({ id: device.id, actionKey: 'runCommand', parameters });
    await admin.cancelJob(job);

    expect(job).toMatchObject({ source: command, parameters });
  }));

test("an attachment's name stays one item of an array column", () =>
  checkEveryText(async (filename) => {
    const ticket = await deliverMail(workspace, { attachments: [{ filename, content: 'data' }] });

    expect((await listThread(workspace, ticket))[0]!.attachmentNames).toHaveLength(1);
  }));

test.for(['../../tmp/program', '--status-all'])(
  '%s is refused as the name of a service',
  async (serviceName) => {
    const { id } = device;

    await expect(admin.updateServiceWatch({ id, serviceName, isWatched: true })).rejects.toMatchObject({
      status: 400,
    });
    await expect(
      admin.runAction({ id, actionKey: 'startService', parameters: { serviceName } }),
    ).rejects.toMatchObject({ status: 400 });
  },
);

test('a search finds exactly the devices that contain its words', async () => {
  const names = await addOddDevices();
  const devices = await workspace.database.selectFrom('devices').select(['id', 'searchText']).execute();

  for (const query of names.filter((name) => foldText(name) && name.trim().length >= 2)) {
    const words = foldText(query).split(' ');
    const expected = devices.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
    const { items } = (await admin.search({ query, limit: 200 })).devices;
    expect(items.map(({ name }) => name)).toContain(query);
    expect(items.map(({ id }) => id).sort(), query).toEqual(expected.map(({ id }) => id).sort());
  }
});

test("a ticket's subject and reply add no header or recipient to the mail", async () => {
  const expected = await mailReply(await createTestTicket(workspace), 'Plain');

  await checkEveryText(async (subject) => {
    expect(await mailReply(await createTestTicket(workspace, { subject }), subject)).toEqual(expected);
  }, 10);
});

test("an incoming mail's subject and sender name add no header or recipient to the reply", async () => {
  const expected = await mailReply(await deliverMail(workspace), 'Plain');

  await checkEveryText(async (name) => {
    const subject = `=?utf-8?B?${Buffer.from(name).toString('base64')}?=`;
    const ticket = await deliverMail(workspace, { subject, from: { name, address: requesterEmail } });
    expect(await mailReply(ticket, 'Plain')).toEqual(expected);
  }, 10);
});

test("a notification's title adds no header to its mail, and reaches ntfy unchanged", async () => {
  await admin.updateNotificationSettings({ email: true, ntfy: true });
  async function deliverTitle(title: string) {
    await notifyAccounts(workspace, { title });
    await runDelivery(workspace);
    return { mail: describeLatestMail(), ntfyTitle: ntfySink.messages.at(-1)!.title };
  }
  const { mail } = await deliverTitle('Plain');

  await checkEveryText(async (title) => {
    expect(await deliverTitle(title)).toEqual({ mail, ntfyTitle: title });
  }, 10);
});

test('the link in a mail redirects to a record in the app, or nowhere', () =>
  checkEveryText(async (targetId) => {
    const { url } = await buildAccountRequest(workspace, admin, 'redirectToApp', {
      targetType: 'alert',
      targetId,
    });
    const { headers } = await fetch(url, { redirect: 'manual' });

    expect(headers.get('Location')).toBe(/^[\w-]+$/.test(targetId) ? `handrail://alert/${targetId}` : null);
  }));

test('a RustDesk id that a device reports gives a plain connect link, or none', () =>
  checkEveryText(async (suffix) => {
    controls.updateDevice(device.fleetId, { remoteId: `office${suffix}` });
    await admin.setRemoteId({ id: device.id, remoteId: null });

    const outcome = await admin.createRemoteSession({ id: device.id }).then(
      ({ url }) => isViewerLink('alternative', url) && !/[@?]/.test(url),
      ({ code }) => code,
    );

    expect(outcome).toBeOneOf([true, 'viewerUnavailable']);
  }));

test('in the exported audit log, no device name adds a cell or starts a formula', async () => {
  const names = await addOddDevices();
  const { items } = await admin.listDevices({ limit: 200 });
  const devices = items.filter(({ name }) => names.includes(name));
  for (const { id } of devices) await admin.updateDeviceMaintenance({ id, minutes: 1 });

  const { stdout } = await runAdmin(getDatabaseEnvironment(workspace), [
    'audit',
    '--csv',
    '-',
    '--action',
    'maintenance',
  ]);

  const cells = `${stdout}\n`.match(/("([^"]|"")*"|[^",\r\n]*)[,\r\n]/g)!;
  expect(cells).toHaveLength(8 * (1 + devices.length));
  expect(cells.filter((cell) => /^"?[=+\-@\t\r]/.test(cell))).toEqual([]);
});
