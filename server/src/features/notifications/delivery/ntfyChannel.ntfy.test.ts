import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { findFreePort } from '../../../../../dev/workspace/ports';
import { runDelivery } from '../../../../test/support/features/deliveryTest';
import { notifyAccounts, type EventFields } from '../../../../test/support/features/notifications';
import { startWorkspace, type Workspace } from '../../../../test/support/workspace';

// Needs the `ntfy` server program on PATH.

const cleanups: (() => Promise<unknown>)[] = [];
let workspace: Workspace;

/** Starts ntfy on loopback, with the access rules that docs/notifications.md gives. */
async function startNtfy() {
  const directory = await mkdtemp(join(tmpdir(), 'handrail-ntfy-'));
  cleanups.push(() => rm(directory, { recursive: true }));
  const address = `127.0.0.1:${await findFreePort()}`;
  const configuration = {
    'listen-http': address,
    'auth-file': join(directory, 'auth.db'),
    'auth-default-access': 'deny-all',
  };
  const configurationPath = join(directory, 'server.yml');
  await writeFile(configurationPath, JSON.stringify(configuration));
  const env = { ...process.env, NTFY_CONFIG_FILE: configurationPath, NTFY_PASSWORD: randomUUID() };

  const server = spawn('ntfy', ['serve'], { env, stdio: 'ignore' });
  await once(server, 'spawn');
  cleanups.push(async () => server.kill() && once(server, 'exit'));
  const url = `http://${address}`;
  await vi.waitFor(() => fetch(`${url}/v1/health`), { timeout: 60_000 });

  const runNtfy = (command: string) => promisify(execFile)('ntfy', command.split(' '), { env });
  await runNtfy('user add handrail');
  await runNtfy('access handrail handrail-* write-only');
  await runNtfy('access everyone handrail-* read-only');
  const { stdout, stderr } = await runNtfy('token add handrail');
  return { url, token: /tk_\w+/.exec(stdout + stderr)![0] };
}

beforeAll(async () => {
  workspace = await startWorkspace({ hasBackgroundWork: false, settings: { ntfy: await startNtfy() } });
  cleanups.push(() => workspace.stop());
});

afterAll(async () => {
  for (const cleanup of cleanups.reverse()) await cleanup();
});

/** What a new account's subscription receives for one event. */
async function receiveMessage(fields: EventFields) {
  const account = await workspace.createAccount({ role: 'technician' });
  const { serverUrl, topic } = (await account.updateNotificationSettings({ ntfy: true })).ntfySubscription!;
  await notifyAccounts(workspace, { ...fields, accountIds: [account.id] });
  await runDelivery(workspace);
  return (await fetch(`${serverUrl}/${topic}/json?poll=1`)).json();
}

test('a subscriber gets a critical notification at urgent priority, with its link', async () => {
  const fields = { title: 'Büro 東京', body: 'Line 1\n"Line 2"', targetId: '7' };

  expect(await receiveMessage({ ...fields, severity: 'critical', targetType: 'alert' })).toMatchObject({
    title: fields.title,
    message: fields.body,
    priority: 5,
    click: 'handrail://alert/7',
  });
});

test('the longest title and body arrive as text', async () => {
  const text = '🔥'.repeat(2000);

  expect(await receiveMessage({ title: text, body: text })).toMatchObject({
    title: `${'🔥'.repeat(199)}…`,
    message: `${'🔥'.repeat(999)}…`,
  });
});

test('a test reports that ntfy refuses a server without a token', async ({ onTestFinished }) => {
  const ntfy = workspace.services.settings.ntfy!;
  const { token } = ntfy;
  onTestFinished(() => void (ntfy.token = token));
  ntfy.token = null;
  await workspace.viewer.updateNotificationSettings({ ntfy: true });

  expect((await workspace.viewer.sendTestNotification({})).results).toEqual([
    { channel: 'ntfy', failureReason: 'The ntfy server refused it (code 403)' },
  ]);
});
