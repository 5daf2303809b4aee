import { endpointNames, endpoints, type Endpoint, type EndpointName } from '@handrail/contract';
import { camelCase, memoize } from 'es-toolkit';
import { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.BaseSchema;

export interface InputField {
  name: EndpointName;
  /** As a field error names it, such as `alerts.0.id`. */
  path: string;
  schema: JsonSchema;
  /** The kind of record that the field refers to. Undefined unless the field is an id. */
  idKind: string | undefined;
}

export function listEndpointNames(predicate: (endpoint: Endpoint) => boolean) {
  return endpointNames.filter((name) => predicate(endpoints[name]));
}

export const getInputSchema = memoize((name: EndpointName): JsonSchema =>
  z.toJSONSchema(endpoints[name].input, { io: 'input', unrepresentable: 'any' }),
);

/** The members of a union, or else the schema itself. */
export function listVariants(schema: JsonSchema): JsonSchema[] {
  if (schema.anyOf) return schema.anyOf.flatMap(listVariants);
  return [schema.type].flat().map((type) => ({ ...schema, type }));
}

/** An array's only child has the key "0". */
export function listChildren(schema: JsonSchema): [key: string, schema: JsonSchema][] {
  const { items, properties = {} } = listVariants(schema)[0]!;
  return Object.entries(items ? { 0: items } : properties) as [string, JsonSchema][];
}

/** `deviceId` names its own kind. A plain `id` takes it from its parent field, or else from the URL. */
export function findIdKind(name: EndpointName, keys: string[]): string | undefined {
  const [key = '', parentKey] = keys.filter((candidate) => candidate !== '0').reverse();
  if (key === 'remoteId') return undefined;
  if (!/^ids?$/.test(key)) return /^(.+)Ids?$/.exec(key)?.[1];

  const { path } = endpoints[name];
  const collection = parentKey ?? /([\w-]+)\/:id\b/.exec(path)?.[1] ?? path.split('/')[1]!;
  return camelCase(collection).replace(/(?<=ch)es$|s$/, '');
}

/** Every field of the endpoint's input, nested ones included. */
export function listInputFields(name: EndpointName): InputField[] {
  const listDescendants = (parent: JsonSchema, parentKeys: string[]): InputField[] =>
    listChildren(parent).flatMap(([key, schema]) => {
      const keys = [...parentKeys, key];
      const field = { name, path: keys.join('.'), schema: listVariants(schema)[0]! };
      const idKind = field.schema.type === 'array' ? undefined : findIdKind(name, keys);
      return [{ ...field, idKind }, ...listDescendants(schema, keys)];
    });
  return listDescendants(getInputSchema(name), []);
}

/** Scripts belong to the workspace and sessions to a person. Every other record belongs to a customer. */
export const customerIdFields = listEndpointNames(({ permission }) => permission !== 'public')
  .flatMap(listInputFields)
  .filter(({ idKind }) => idKind && !['script', 'session'].includes(idKind));
