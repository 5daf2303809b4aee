import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createApiClient } from '../../dev/workspace/apiClient';
import {
  createEmptyDatabase,
  getUnreachableFleetEnvironment,
  openResettingPort,
  runAdmin,
  spawnServer,
} from '../test/support/commandLine';

async function createEnvironment() {
  return {
    ...(await getUnreachableFleetEnvironment()),
    DATABASE_URL: await createEmptyDatabase(),
    SECRET_KEY: crypto.randomUUID(),
  };
}

test('the first account, created before the first start, signs in as admin', async () => {
  const environment = await createEnvironment();
  const credentials = { email: 'owner@handrail.example', password: crypto.randomUUID() };
  await runAdmin(
    { DATABASE_URL: environment.DATABASE_URL },
    ['create', credentials.email],
    `${credentials.password}\n`,
  );

  const baseUrl = await spawnServer(environment).waitForUrl();

  const client = createApiClient(async () => ({ baseUrl }));
  expect((await client.signIn(credentials)).user).toMatchObject({ name: 'owner', role: 'admin' });
});

test('SIGTERM lets a request in flight finish, then exits with code 0', async () => {
  const { child, waitForUrl, waitForLog } = spawnServer(await createEnvironment());
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const pendingRequest = request(`${await waitForUrl()}/auth/login`, { method: 'POST', headers });
  await once(pendingRequest, 'continue');

  process.kill(child.pid!, 'SIGTERM');
  await waitForLog(/Stopping/);
  pendingRequest.end(JSON.stringify({ email: 'nobody@handrail.example', password: 'wrong' }));

  const [response] = (await once(pendingRequest, 'response')) as [IncomingMessage];
  expect(await json(response)).toMatchObject({ code: 'invalidCredentials' });
  expect((await child).exitCode).toBe(0);
});

test('a wrong setting stops start-up and is named', async () => {
  const { exitCode, stderr } = await spawnServer({ ...(await createEnvironment()), PORT: 'eighty' }).child;

  expect(exitCode).toBe(1);
  expect(stderr).toContain('PORT must be a whole number');
});

test('a database that does not answer stops start-up without showing its password', async () => {
  const DATABASE_URL = `postgres://handrail:hunter2@127.0.0.1:${await openResettingPort()}/handrail`;

  const { exitCode, stdout, stderr } = await spawnServer({ ...(await createEnvironment()), DATABASE_URL })
    .child;

  expect(exitCode).toBe(1);
  expect(stderr).toContain('DATABASE_URL');
  expect(stdout + stderr).not.toContain('hunter2');
});
