import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { startMeshCentral, type MeshCentral } from '../../../dev/meshcentral/startMeshCentral';
import { createApiClient } from '../../../dev/workspace/apiClient';
import { startMailSink } from '../../../dev/workspace/mailSink';
import type { Environment } from '../../../dev/workspace/spawnEntry';
import { createEmptyDatabase, runAdmin, spawnServer } from '../../test/support/commandLine';
import { getLatestCode } from '../../test/support/features/signIn';

const credentials = { email: 'sam@handrail.example', password: crypto.randomUUID() };
let meshCentral: MeshCentral;
let certificatePath: string;

beforeAll(async () => {
  meshCentral = await startMeshCentral();
  const directory = await mkdtemp(join(tmpdir(), 'handrail-'));
  certificatePath = join(directory, 'ca.pem');
  await writeFile(certificatePath, meshCentral.settings.caCertificate);
  return () => Promise.all([meshCentral.stop(), rm(directory, { recursive: true })]);
});

async function createEnvironment() {
  return {
    DATABASE_URL: await createEmptyDatabase(),
    SECRET_KEY: crypto.randomUUID(),
    MESHCENTRAL_URL: meshCentral.settings.url,
    MESHCENTRAL_USERNAME: meshCentral.settings.username,
    MESHCENTRAL_PASSWORD: meshCentral.settings.password,
    MESHCENTRAL_CA_FILE: certificatePath,
  };
}

async function connectToNewServer(environment: Environment) {
  const baseUrl = await spawnServer(environment).waitForUrl();
  return createApiClient(async () => ({ baseUrl }));
}

test('an account linked before the first start sees the real device', async () => {
  const environment = await createEnvironment();
  await runAdmin(
    environment,
    ['create', credentials.email, '--link', 'Admin', '--customers', 'sandbox'],
    credentials.password,
  );

  const client = await connectToNewServer(environment);

  const { accessToken } = await client.signIn(credentials);
  expect((await client.listDevices({}, { token: accessToken })).items).toMatchObject([
    { customerName: 'Sandbox' },
  ]);
});

test('an invited MeshCentral user sets a password and signs in linked', async () => {
  const mailSink = await startMailSink();
  onTestFinished(mailSink.stop);
  const environment = {
    ...(await createEnvironment()),
    SMTP_URL: mailSink.url,
    MAIL_FROM: 'desk@handrail.example',
  };
  const client = await connectToNewServer(environment);

  await runAdmin(environment, ['invite', credentials.email, '--link', 'technician']);

  await client.setPassword({
    email: credentials.email,
    code: getLatestCode(mailSink),
    newPassword: credentials.password,
  });
  expect((await client.signIn(credentials)).isLinked).toBe(true);
});

test('doctor passes a service account with the least rights', async () => {
  const { stdout, exitCode } = await runAdmin(await createEnvironment(), ['doctor']);

  expect(stdout).toContain('ok    MeshCentral device rights');
  expect(exitCode).toBe(0);
});

test('doctor --device proves readings, output, exit code and non-ASCII text on the real agent', async () => {
  const { stdout } = await runAdmin(await createEnvironment(), ['doctor', '--device', meshCentral.deviceId]);

  expect(stdout.match(/^(ok|FAIL) +[^:]+/gm), stdout).toEqual([
    'ok    Readings',
    'ok    Output',
    'ok    Exit code',
    'ok    Non-ASCII text in a script',
    'ok    Non-ASCII text in a parameter',
  ]);
});
