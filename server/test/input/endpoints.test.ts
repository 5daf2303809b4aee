import { endpoints, hasRequestBody, type EndpointName, type HttpResponse } from '@handrail/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { encodeCursor } from '../../src/core/http/cursor';
import { buildInput } from '../access/support/buildInput';
import { listEndpointNames, listInputFields } from '../access/support/inputFields';
import { insertRecords } from '../access/support/insertRecords';
import { buildAccountRequest, callEndpoint, sendRequest } from '../access/support/requests';
import { startSharedWorkspace } from '../access/support/startSharedWorkspace';
import { defineInputArbitrary, oddText, wrongJson, wrongUrlText } from './support/arbitraries';
import { listNamedFields, locateField, sendRawValue } from './support/sendRawValue';

const runsPerField = 6;
const workspace = await startSharedWorkspace();
const device = await workspace.findDevice('SRV-DC-01');

async function createRecords() {
  return insertRecords(workspace, device, await workspace.createAccount({ role: 'admin' }));
}

function expectClearAnswer(name: EndpointName, response: HttpResponse) {
  expect(response.status, response.body).toBeLessThan(500);
  const [field] = listNamedFields(response);
  if (response.status !== 400) return;
  expect([...Object.keys(endpoints[name].input.shape), 'body', 'url'], response.body).toContain(
    field?.split('.')[0],
  );
}

describe.for(listEndpointNames(({ input }) => Object.keys(input.shape).length > 0))('%s', (name) => {
  const fields = listInputFields(name);
  const parameters = { seed: 1, numRuns: runsPerField * fields.length };

  test('answers any input of the right shape, or names the field at fault', async () => {
    const records = await createRecords();
    const property = fc.asyncProperty(defineInputArbitrary(name, records), async (input) => {
      expectClearAnswer(
        name,
        await sendRequest(await buildAccountRequest(workspace, records.owner, name, input)),
      );
    });

    await fc.assert(property, parameters);
  });

  test('answers any value in any field, or names the field at fault', async () => {
    const records = await createRecords();
    const property = fc.asyncProperty(
      fc.constantFrom(...fields),
      wrongJson,
      wrongUrlText,
      async (field, json, urlText) => {
        const rawText = locateField(field) === 'body' ? json : urlText;
        expectClearAnswer(name, await sendRawValue(workspace, records, field, rawText));
      },
    );

    // Most endpoints have the same fields, so one seed would give them all the same values.
    await fc.assert(property, { ...parameters, seed: Object.keys(endpoints).indexOf(name) });
  });
});

test('a forged cursor of any known layout is answered or refused by name', async () => {
  const records = await createRecords();
  const time = fc.oneof(
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
    fc.constantFrom(
      '0000-01-01T00:00:00Z',
      '2025-03-01T00:00:00+23:59',
      `2025-03-01T00:00:00.${'1'.repeat(500)}Z`,
    ),
  );
  const sortKey = fc.oneof(time, oddText);
  const id = fc.constantFrom('1', '9'.repeat(18));
  const rank = fc.oneof(fc.nat(3), fc.maxSafeInteger());
  const position = fc.oneof(
    fc.tuple(sortKey, id),
    fc.tuple(sortKey, fc.constant('alert'), id),
    fc.tuple(fc.tuple(rank, rank, rank), id),
    fc.record({ rank, sortKey, id }),
  );
  const property = fc.asyncProperty(position.map(encodeCursor), async (cursor) => {
    for (const name of listEndpointNames(({ input }) => 'cursor' in input.shape)) {
      expectClearAnswer(
        name,
        await callEndpoint(workspace, name, records, { cursor, kind: 'alert', query: 'srv' }),
      );
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 5 * runsPerField });
});

test.for([
  { description: 'an empty body', body: '', status: 400, field: 'body' },
  { description: 'truncated JSON', body: '{"id":', status: 400, field: 'body' },
  { description: 'a JSON array', body: '[]', status: 400, field: 'body' },
  { description: 'a JSON string', body: '"text"', status: 400, field: 'body' },
  { description: 'a __proto__ key', body: '{"__proto__":{"id":"1"}}', status: 400, field: 'body' },
  { description: 'a constructor key', body: '{"constructor":{"prototype":{}}}', status: 400, field: 'body' },
  { description: 'plain text', type: 'text/plain', status: 415, field: 'content-type' },
  { description: 'a form', type: 'application/x-www-form-urlencoded', status: 415, field: 'content-type' },
  { description: 'a malformed content type', type: ';', status: 415, field: 'content-type' },
])(
  'every endpoint with a body refuses $description',
  async ({ body = '{}', type = 'application/json', ...expected }) => {
    const records = await createRecords();

    for (const name of listEndpointNames(hasRequestBody)) {
      const request = await buildAccountRequest(workspace, records.owner, name, buildInput(name, records));
      const response = await sendRequest({
        ...request,
        body,
        headers: { ...request.headers, 'Content-Type': type },
      });
      expect({ status: response.status, field: listNamedFields(response)[0] }, name).toEqual({
        status: expected.status,
        field: expected.field,
      });
    }
  },
);

test.for([
  'Authorization',
  'Idempotency-Key',
  'X-Forwarded-For',
  'Content-Type',
  'Content-Encoding',
  'Accept-Encoding',
])('no value of the %s header causes a server error', async (header) => {
  const records = await createRecords();
  const value = fc.string({
    unit: fc.constantFrom('Bearer ', 'gzip', '1', '.', '::', '%', '[', ',', ';', '"', 'ÿ'),
  });
  const property = fc.asyncProperty(fc.constantFrom('signIn', 'createNote'), value, async (name, text) => {
    const request = await buildAccountRequest(workspace, records.owner, name, buildInput(name, records));
    const { status } = await sendRequest({ ...request, headers: { ...request.headers, [header]: text } });
    expect(status).toBeLessThan(500);
  });

  await fc.assert(property, { seed: 1, numRuns: 2 * runsPerField });
});
