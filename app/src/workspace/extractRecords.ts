import { recordKinds, recordSchemas } from '@handrail/contract';
import { z } from 'zod';
import type { KindedRecord } from './store/RecordStore';

/** Finds the records in a response, wherever its schema uses or extends a record's schema. */
export function extractRecords(schema: unknown, value: unknown): KindedRecord[] {
  if (typeof value !== 'object' || value === null) return [];
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
    return extractRecords(schema.unwrap(), value);
  }
  if (schema instanceof z.ZodArray) {
    return (value as unknown[]).flatMap((element) => extractRecords(schema.element, element));
  }
  if (!(schema instanceof z.ZodObject)) return [];

  const fields = value as Record<string, unknown>;
  // Extending a schema keeps the identity of its fields' schemas.
  const kind = recordKinds.find(
    (candidate) => recordSchemas[candidate].shape.version === schema.shape.version,
  );
  if (!kind) {
    return Object.entries(schema.shape).flatMap(([name, child]) => extractRecords(child, fields[name]));
  }

  const record = schema === recordSchemas[kind] ? value : recordSchemas[kind].parse(value);
  return [{ kind, record } as KindedRecord];
}
