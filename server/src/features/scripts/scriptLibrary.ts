import {
  ApiError,
  maxScriptCount,
  type Page,
  type ParsedInput,
  type Script,
  type ScriptSummary,
} from '@handrail/contract';
import { uniq } from 'es-toolkit';
import type { Insertable } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { recordAudit } from '../../core/audit';
import {
  violatesConstraint,
  type Database,
  type DatabaseTransaction,
  type Tables,
} from '../../core/database/database';
import { selectRecord } from '../../core/database/recordQuery';
import { assertVersion, createNotFoundError, createValidationError } from '../../core/errors';
import type { AuthenticatedRequest } from '../../core/feature';
import { createOnce } from '../../core/idempotency';
import type { Services } from '../../core/services';

export async function listScripts(database: Database): Promise<Page<ScriptSummary>> {
  const items = await database
    .selectFrom('scripts')
    .select(['id', 'builtInKey', 'name', 'description', 'shell', 'supportedOs', 'parameters'])
    .select(['timeoutSeconds', 'destructive', 'updatedAt', 'version'])
    .orderBy(({ fn }) => fn('lower', ['name']))
    .orderBy('shell')
    .execute();
  return { items, nextCursor: null };
}

export function readScript(database: Database, id: string): Promise<Script> {
  return selectRecord(database.selectFrom('scripts').selectAll(), id);
}

export async function createScript(
  { database, clock }: Services,
  input: ParsedInput<'createScript'>,
  { actor, idempotencyKey }: AuthenticatedRequest,
): Promise<Script> {
  const id = await createOnce(database, idempotencyKey, async (transaction) => {
    const existing = await transaction.selectFrom('scripts').select('id').execute();
    if (existing.length >= maxScriptCount) {
      throw new ApiError(409, 'tooManyScripts', `The library holds at most ${maxScriptCount} scripts`);
    }
    const script = await transaction
      .insertInto('scripts')
      .values(convertToRow(input, clock.getTime()))
      .returningAll()
      .executeTakeFirstOrThrow();
    await auditScript(transaction, actor, 'create', script);
    return script.id;
  }).catch(translateNameConflict);
  return readScript(database, id);
}

export function updateScript(
  { database, clock }: Services,
  { id, expectedVersion, ...input }: ParsedInput<'updateScript'>,
  actor: Actor,
): Promise<Script> {
  return database
    .transaction()
    .execute(async (transaction) => {
      const current = await selectRecord(transaction.selectFrom('scripts').select('version').forUpdate(), id);
      assertVersion(current, expectedVersion);
      const script = await transaction
        .updateTable('scripts')
        .set({ ...convertToRow(input, clock.getTime()), version: current.version + 1 })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
      await auditScript(transaction, actor, 'update', script);
      return script;
    })
    .catch(translateNameConflict);
}

export function deleteScript(database: Database, id: string, actor: Actor): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const script = await transaction
      .deleteFrom('scripts')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(createNotFoundError);
    await auditScript(transaction, actor, 'delete', script);
  });
}

function convertToRow(input: ParsedInput<'createScript'>, updatedAt: Date): Insertable<Tables['scripts']> {
  const { supportedOs, parameters } = input;
  return { ...input, supportedOs: uniq(supportedOs), parameters: JSON.stringify(parameters), updatedAt };
}

function auditScript(
  transaction: DatabaseTransaction,
  actor: Actor,
  verb: 'create' | 'update' | 'delete',
  { id, ...details }: Script,
): Promise<void> {
  return recordAudit(transaction, {
    actorId: actor.id,
    action: `script.${verb}`,
    targetType: 'script',
    targetId: id,
    details,
  });
}

function translateNameConflict(error: unknown): never {
  if (!violatesConstraint(error, 'scripts_unique_name')) throw error;
  throw createValidationError({ field: 'name', message: 'Another script for this shell has this name' });
}
