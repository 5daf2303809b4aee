import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import dotenv from 'dotenv';
import fc from 'fast-check';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { allSectionNames, loadEnvironmentFile, readSettings } from './settings';

const requiredVariables = {
  DATABASE_URL: 'postgres://handrail@localhost/handrail',
  SECRET_KEY: crypto.randomUUID(),
  MESHCENTRAL_URL: 'https://mesh.example.com',
  MESHCENTRAL_USERNAME: 'handrail',
  MESHCENTRAL_PASSWORD: crypto.randomUUID(),
};

function readAllSettings(variables: Record<string, string> = {}) {
  return readSettings(allSectionNames, { ...requiredVariables, ...variables });
}

test('by default the server listens on loopback, trusts only a proxy there, and has no mail', () => {
  expect(readAllSettings()).toMatchObject({
    process: { host: '127.0.0.1', port: 8080 },
    workspace: { trustedProxies: ['loopback'] },
    mail: null,
  });
});

test('.env.example lacks only the required variables, and one error names them all', () => {
  const example = dotenv.parse(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));

  for (const name of Object.keys(requiredVariables)) {
    expect(() => readSettings(allSectionNames, { ...example })).toThrow(name);
  }
  expect(readSettings(allSectionNames, { ...example, ...requiredVariables })).toEqual(readAllSettings());
});

test.for([
  ['DATABASE_URL', 'mysql://root:hunter2@localhost/handrail'],
  ['HOST', 'localhost:8080'],
  ['PORT', '80a'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['SECRET_KEY', 'hunter2'],
  ['PUBLIC_URL', 'http://handrail.example.com'],
  ['PUBLIC_URL', 'handrail.example.com'],
  ['MESHCENTRAL_URL', 'http://mesh.example.com'],
  ['MESHCENTRAL_CA_FILE', 'missing.pem'],
  ['MESHCENTRAL_CA_FILE', 'package.json'],
  ['SMTP_URL', 'smtp://user:hunter2@mail.example.com?ignoreTLS=true'],
  ['SMTP_URL', 'smtp://user:100%@mail.example.com'],
  ['SMTP_URL', 'smtp://user:25#hunter2@mail.example.com'],
  ['SMTP_URL', 'smtp://user:25/hunter2@mail.example.com'],
  ['MAIL_FROM', 'Support <support@example.com>'],
  ['IMAP_URL', 'imaps://mail.example.com'],
  ['IMAP_URL', 'imaps://user:hunter2@mail.example.com/100%'],
  ['NTFY_URL', 'https://user:hunter2@ntfy.example.com'],
  ['NTFY_TOKEN', 'Bearer tk_hunter2'],
  ['RUSTDESK_SERVER', 'https://rustdesk.example.com'],
  ['RUSTDESK_SERVER', '[2001:db8::1]:21116'],
  ['RUSTDESK_SERVER', 'rust_desk.example.com'],
  ['RUSTDESK_KEY', 'key&password=hunter2'],
  ['SAMPLE_INTERVAL_SECONDS', '1.5'],
  ['LOG_LEVEL', 'loud'],
] as const)('%s=%s is refused by name, without its value', ([name, value]) => {
  const readWrongSettings = () => readAllSettings({ [name]: value });

  expect(readWrongSettings).toThrow(`${name} must`);
  expect(readWrongSettings).not.toThrow(value);
});

test.for([
  ['SMTP_URL', 'MAIL_FROM', 'smtps://mail.example.com'],
  ['NTFY_TOKEN', 'NTFY_URL', 'tk_token'],
  ['RUSTDESK_KEY', 'RUSTDESK_SERVER', 'a2V5'],
] as const)('%s needs %s', ([name, missingName, value]) => {
  expect(() => readAllSettings({ [name]: value })).toThrow(`${missingName} is not set`);
});

test('the PG* variables can replace DATABASE_URL', () => {
  expect(readSettings(['connection'], { PGDATABASE: 'handrail' })).toEqual({ connection: {} });
});

test.for([
  [{ DATABASE_URL: 'postgres://db.example.com/handrail' }, true],
  [{ DATABASE_URL: 'postgres:///handrail?host=db.example.com' }, true],
  [{ DATABASE_URL: 'postgres://db.example.com/handrail?sslmode=disable' }, false],
  [{ DATABASE_URL: 'postgres://db.example.com/handrail', PGSSLMODE: 'disable' }, false],
  [{ DATABASE_URL: 'postgres://localhost/handrail' }, false],
  [{ DATABASE_URL: 'postgres://[::1]/handrail' }, false],
  [{ DATABASE_URL: 'postgres:///handrail?host=/var/run/postgresql' }, false],
] as const)('with %j, TLS to PostgreSQL is %s', ([variables, expected]) => {
  const { connection } = readSettings(['connection'], variables);
  expect(new pg.Client(connection).ssl).toBe(expected);
});

test('a DATABASE_URL with an unencoded password is refused by name', () => {
  const variables = { DATABASE_URL: 'postgres://handrail:pass#word@localhost/handrail' };
  expect(() => readSettings(['connection'], variables)).toThrow(/DATABASE_URL.*percent-encoded/);
});

test('case, spaces and a trailing slash do not matter', () => {
  const settings = readAllSettings({
    PUBLIC_URL: ' HTTPS://RMM.example.com:8443/Ops/ ',
    TRUST_PROXY: 'Loopback, 10.0.0.0/8',
    LOG_LEVEL: ' WARN',
  });

  expect(settings).toMatchObject({
    process: { logLevel: 'warn' },
    workspace: { publicUrl: 'https://rmm.example.com:8443/Ops', trustedProxies: ['loopback', '10.0.0.0/8'] },
  });
});

test('any value of any variable is accepted, or refused without being repeated', () => {
  const example = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
  const name = fc.constantFrom(...example.match(/\b[A-Z_]+(?==)/g)!);
  const text = fc.string({
    unit: fc.constantFrom('https://', 'smtp://', 'imaps://', 'host', ...':@/%?#[ 1\0'),
    maxLength: 4,
  });
  const property = fc.property(name, text, text, (variable, prefix, suffix) => {
    try {
      readAllSettings({ [variable]: `${prefix}hunter2${suffix}` });
    } catch (error) {
      expect((error as Error).message).toMatch(/^Wrong settings:\n(?!.*hunter2)/s);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a variable that follows a line of spaces in .env is read', () => {
  const path = join(tmpdir(), `${crypto.randomUUID()}.env`);
  writeFileSync(path, 'HANDRAIL_TEST_FIRST=1\n  \nHANDRAIL_TEST_SECOND=2\n');
  onTestFinished(() => rmSync(path));

  loadEnvironmentFile(path);

  expect(process.env.HANDRAIL_TEST_SECOND).toBe('2');
});

test('a .env that cannot be read is an error, and a missing one is not', () => {
  expect(() => loadEnvironmentFile(tmpdir())).toThrow(`Cannot read ${tmpdir()}`);
  expect(() => loadEnvironmentFile('missing.env')).not.toThrow();
});
