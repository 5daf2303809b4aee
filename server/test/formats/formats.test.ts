import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { databaseName as phoneDatabaseName } from '../../../app/src/session/storage/sessionDatabase';
import { createSimulatedFleet } from '../../../dev/fleet/simulatedFleet';
import {
  createDatabase,
  dropDatabase,
  generateDatabaseName,
  runQuery,
} from '../../../dev/workspace/databases';
import { startServer, type RunningServer } from '../../../dev/workspace/startServer';
import { countUserRows } from './countUserRows';
import { createPhone, getFormatFile, type Recording } from './storedFormat';

const versions = readdirSync(new URL('.', import.meta.url)).filter((name) => /^\d/.test(name));

test('the current version has a recording (make it with `npm run formats`)', async () => {
  expect(versions).toContain(JSON.parse(await readFile('server/package.json', 'utf8')).version);
});

describe.each(versions)('data stored by version %s', (version) => {
  const databaseName = generateDatabaseName('format');
  let recording: Recording;
  let server: RunningServer;
  let app: ReturnType<typeof createPhone>;
  let stopSession: () => void;

  beforeAll(async () => {
    recording = JSON.parse(await readFile(getFormatFile(version, 'expected.json'), 'utf8'));
    const clock = { getTime: () => new Date(recording.recordedAt) };
    const connection = { connectionString: await createDatabase(databaseName) };
    await runQuery(databaseName, await readFile(getFormatFile(version, 'database.sql'), 'utf8'));
    const fleet = createSimulatedFleet({ size: 11, clock });
    server = await startServer({ connection, fleet, clock, mailer: null, logger: pino({ level: 'silent' }) });

    const wallClockOffsetMs = Date.parse(recording.recordedAt) - Date.now();
    app = createPhone(server.apiUrl, { ...recording.phoneState, wallClockOffsetMs });
    await app.phone.storage.sqlite.importFile(
      phoneDatabaseName,
      await readFile(getFormatFile(version, 'phone.sqlite')),
    );
    stopSession = app.manager.start();
  });

  afterAll(async () => {
    stopSession?.();
    await server?.close();
    await dropDatabase(databaseName);
  });

  test('the phone unlocks with its preferences, recent connections and drafts', async () => {
    expect(await app.readOwnData()).toMatchObject(recording.phoneData);
  });

  test("the server gives the phone's saved session every recorded answer", async () => {
    const { callEndpoint } = await app.openPhoneWorkspace();
    expect(recording.reads).not.toEqual([]);
    for (const { name, input, response } of recording.reads) {
      expect(await callEndpoint(name, input), name).toMatchObject(response);
    }
  });

  test('the server keeps every account, audit entry and reading', async () => {
    expect(await countUserRows(server.services.database)).toEqual(recording.rowCounts);
  });
});
