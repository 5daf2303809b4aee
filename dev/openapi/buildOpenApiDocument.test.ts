import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { buildOpenApiDocument } from './buildOpenApiDocument';

test('docs/openapi.json matches the endpoint table (update it with `npm run openapi`)', async () => {
  expect(JSON.parse(await readFile('docs/openapi.json', 'utf8'))).toEqual(buildOpenApiDocument());
});

test('a path field is a parameter and not part of the body', () => {
  const operation = buildOpenApiDocument().paths['/devices/{id}/actions'].post;
  expect(operation.parameters[0]).toMatchObject({ name: 'id', in: 'path', required: true });
  expect(operation.requestBody.content['application/json'].schema.required).toEqual(['actionKey']);
});
