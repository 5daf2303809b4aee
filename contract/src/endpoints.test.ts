import { expect, test } from 'vitest';
import { z } from 'zod';
import { endpointNames, endpoints } from './endpoints';

const wrapperTypes = ['optional', 'nullable', 'default', 'readonly', 'array'];
const openTypes = ['string', 'number', 'boolean', 'unknown', 'undefined', 'void', 'catch'];
const healthChecks = ['getLiveness', 'getReadiness'];

/** The paths within `schema` that refuse an added field or an added enum value. */
function listClosedPaths(schema: unknown, path: string): string[] {
  const { type } = (schema as z.ZodType).def;
  if (wrapperTypes.includes(type)) return listClosedPaths((schema as z.ZodOptional).unwrap(), path);
  if (schema instanceof z.ZodRecord) {
    return [schema.keyType, schema.valueType].flatMap((child) => listClosedPaths(child, path));
  }
  if (schema instanceof z.ZodObject && !(schema.def.catchall instanceof z.ZodNever)) {
    return Object.entries(schema.shape).flatMap(([name, child]) => listClosedPaths(child, `${path}.${name}`));
  }
  return openTypes.includes(type) ? [] : [path];
}

test("every response that the app reads accepts a newer server's fields and enum values", () => {
  const closedPaths = endpointNames
    .filter((name) => !healthChecks.includes(name))
    .flatMap((name) => listClosedPaths(endpoints[name].response, name));
  expect(closedPaths).toEqual([]);
});
