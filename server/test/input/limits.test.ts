import { endpointNames, type HttpResponse } from '@handrail/contract';
import { get } from 'es-toolkit/compat';
import { expect, test } from 'vitest';
import { buildInput } from '../access/support/buildInput';
import { listInputFields, type InputField } from '../access/support/inputFields';
import { insertRecords } from '../access/support/insertRecords';
import { callEndpoint } from '../access/support/requests';
import { startSharedWorkspace } from '../access/support/startSharedWorkspace';
import { listNamedFields, locateField, sendRawValue } from './support/sendRawValue';

const workspace = await startSharedWorkspace();
const { admin } = workspace;
const records = await insertRecords(workspace, await workspace.findDevice('SRV-DC-01'), admin);
const fields = endpointNames.flatMap(listInputFields);
const bodyFields = fields.filter((field) => locateField(field) === 'body');

function selectByType(candidates: InputField[], ...types: string[]) {
  const selected = candidates.filter(({ schema }) => types.includes(schema.type as string));
  expect(selected).not.toEqual([]);
  return selected;
}

function sendValue({ name, path }: InputField, value: unknown) {
  return callEndpoint(workspace, name, records, { [path]: value });
}

/** A malformed id in a path names no record, so it gets 404. */
function expectRefusal(field: InputField, response: HttpResponse) {
  const refusal = { status: response.status, field: listNamedFields(response)[0] };
  const expected = locateField(field) === 'path' ? { status: 404 } : { status: 400, field: field.path };
  expect.soft(refusal, field.name).toEqual(expected);
}

test('every text field refuses one character more than its limit, or else 10,000', async () => {
  for (const field of selectByType(fields, 'string')) {
    const { maxLength = locateField(field) === 'path' ? 99 : 9999 } = field.schema;
    expectRefusal(field, await sendValue(field, '1'.repeat(maxLength + 1)));
  }
});

test('every text field refuses NUL', async () => {
  for (const field of selectByType(fields, 'string'))
    expectRefusal(field, await sendValue(field, 'text with \0 inside'));
});

test('every text field of a body refuses an unpaired surrogate', async () => {
  for (const field of selectByType(bodyFields, 'string')) {
    expectRefusal(field, await sendValue(field, 'text with \ud800 inside'));
  }
});

test('every number field refuses one more than its maximum, or else a billion', async () => {
  for (const field of selectByType(fields, 'integer', 'number')) {
    expectRefusal(field, await sendValue(field, (field.schema.maximum ?? 1e9) + 1));
  }
});

test('every list in a body refuses one item more than its limit', async () => {
  for (const field of selectByType(bodyFields, 'array')) {
    const { name, path, schema } = field;
    const [item] = get(buildInput(name, records, { [`${path}.length`]: 1 }), path) as unknown as unknown[];
    expectRefusal(field, await sendValue(field, Array(schema.maxItems! + 1).fill(item)));
  }
});

test('every list in a body refuses as many wrong items as fit in a body, without checking each', async () => {
  const json = JSON.stringify(Array(300_000).fill({}));

  for (const field of selectByType(bodyFields, 'array')) {
    expect
      .soft(listNamedFields(await sendRawValue(workspace, records, field, json)), field.name)
      .toEqual([field.path]);
  }
});

test('more values than a script can take are refused without checking each', async () => {
  const path = 'parameters.variables';
  const response = await callEndpoint(workspace, 'runAction', records, {
    [path]: { ...Array(1000).fill(0) },
  });

  expect(listNamedFields(response)).toEqual([path]);
});

test('deep nesting in an object, list or number field overflows no stack', async () => {
  const json = `${'{"a":['.repeat(20_000)}${']}'.repeat(20_000)}`;

  for (const field of selectByType(bodyFields, 'object', 'array', 'integer')) {
    const { status } = await sendRawValue(workspace, records, field, json);
    expect.soft(status, field.name).toBeLessThan(500);
  }
});

test('a body that never ends is refused once it passes 1 MiB', async () => {
  const body = new ReadableStream({
    start: (controller) => controller.enqueue(new Uint8Array(1024 * 1024 + 1)),
  });
  const headers = { 'Content-Type': 'application/json' };

  const response = await fetch(`${workspace.apiUrl}/auth/login`, {
    method: 'POST',
    headers,
    body,
    duplex: 'half',
  });

  expect(await response.json()).toMatchObject({ status: 413, errors: [{ field: 'body' }] });
});

test('a URL of more than 16 KiB is refused', async () => {
  expect(await callEndpoint(workspace, 'search', records, { query: 'a'.repeat(16 * 1024) })).toMatchObject({
    status: 431,
  });
});

test('a name whose search form is many times longer still fits an index and a cursor', async () => {
  // Each of these characters decomposes into 5 to 18.
  const name = Array.from({ length: 200 }, (_, index) => (index % 2 ? 'ﷺ' : '㌖')).join('');
  const { items } = await admin.listCustomers({});
  for (const { id } of items.slice(-2)) await admin.updateCustomer({ id, name });

  const { nextCursor } = await admin.listCustomers({ limit: items.length - 1 });

  expect(await admin.listCustomers({ cursor: nextCursor! })).toMatchObject({ items: [{ name }] });
});
