import type { EndpointName } from '@handrail/contract';
import type { Records } from './insertRecords';
import {
  findIdKind,
  getInputSchema,
  listChildren,
  listInputFields,
  listVariants,
  type JsonSchema,
} from './inputFields';

/** A valid value for an id, or for a field whose rule JSON Schema cannot express. */
export function findKnownValue(name: EndpointName, keys: string[], { ids, owner }: Records): unknown {
  const idKind = findIdKind(name, keys);
  if (idKind && !ids[idKind]) throw new Error(`insertRecords has no "${idKind}", which ${name} takes`);
  if (idKind) return ids[idKind];

  const valuesByKey: Record<string, unknown> = {
    email: owner.email,
    password: owner.password,
    currentPassword: owner.password,
    newPassword: owner.password,
    requesterEmail: 'dana@northwind.example',
    mailDomains: 'northwind.example',
    phone: '555 0100',
    remoteId: '482 115 907',
    actionKey: 'flushDns',
    scriptVersion: 1,
    start: '22:00',
    end: '07:00',
    timeZone: 'Europe/Berlin',
    createdUntil: '2025-03-01T00:00:00Z',
  };
  return valuesByKey[keys.findLast((key) => key !== '0')!];
}

let textCount = 0;

function buildScalar({ type, enum: options, minimum = 1 }: JsonSchema): unknown {
  if (options) return options[0];
  if (type === 'boolean') return true;
  return type === 'string' ? `text_${++textCount}` : Math.max(1, minimum);
}

/** A valid input with the required fields, every id field, and `valuesByPath`. */
export function buildInput(name: EndpointName, records: Records, valuesByPath: Record<string, unknown> = {}) {
  const idPaths = listInputFields(name).flatMap(({ path, idKind }) => (idKind ? path : []));
  const includedPaths = [...idPaths, ...Object.keys(valuesByPath)];
  const isIncluded = (keys: string[]) =>
    includedPaths.some((path) => `${path}.`.startsWith(`${keys.join('.')}.`));

  function buildValue(union: JsonSchema, keys: string[]): unknown {
    const schema = listVariants(union)[0]!;
    if (keys.join('.') in valuesByPath) return valuesByPath[keys.join('.')];
    if (schema.type === 'array') return [buildValue(schema.items as JsonSchema, [...keys, '0'])];
    if (schema.type !== 'object') return findKnownValue(name, keys, records) ?? buildScalar(schema);

    const entries = listChildren(schema)
      .filter(([key]) => schema.required?.includes(key) || isIncluded([...keys, key]))
      .map(([key, child]) => [key, buildValue(child, [...keys, key])]);
    return Object.fromEntries(entries);
  }

  return buildValue(getInputSchema(name), []) as object;
}
