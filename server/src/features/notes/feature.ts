import type { Note, noteEndpoints } from '@handrail/contract';
import type { Actor } from '../../core/access/Actor';
import { authorizeDevice } from '../../core/access/authorize';
import { recordAudit, type AuditEntry } from '../../core/audit';
import type { Database, DatabaseTransaction } from '../../core/database/database';
import { lookUpName } from '../../core/database/lookups';
import { selectRecord, type RecordQuery } from '../../core/database/recordQuery';
import { selectPage } from '../../core/database/selectPage';
import { createForbiddenError } from '../../core/errors';
import type { Feature } from '../../core/feature';
import { createOnce } from '../../core/idempotency';
import type { Services } from '../../core/services';

/** Not narrowed to an actor: the caller authorizes the note's device. */
function selectNotes(database: Database): RecordQuery<'notes', Note> {
  return database
    .selectFrom('notes')
    .selectAll()
    .select(lookUpName('accounts', 'notes.authorId').as('authorName'));
}

/** Throws 404 when the note's device is hidden from the actor, and 403 when someone else wrote the note. */
async function lockOwnNote(transaction: DatabaseTransaction, actor: Actor, id: string): Promise<Note> {
  const note = await selectRecord(selectNotes(transaction).forUpdate(), id);
  await authorizeDevice(transaction, actor, note.deviceId);
  if (note.authorId !== actor.id) throw createForbiddenError();
  return note;
}

/** Omits the body, because people keep passwords in notes. */
function buildAuditEntry(
  actor: Actor,
  action: `note.${string}`,
  { id, deviceId }: Pick<Note, 'id' | 'deviceId'>,
): AuditEntry {
  return { actorId: actor.id, action, targetType: 'note', targetId: id, details: { deviceId } };
}

export function createNotesFeature({ database, clock }: Services): Feature<typeof noteEndpoints> {
  return {
    handlers: {
      async listNotes({ deviceId, ...page }, { actor }) {
        await authorizeDevice(database, actor, deviceId);
        return selectPage(selectNotes(database).where('deviceId', '=', deviceId), page, {
          time: 'notes.createdAt',
          id: 'notes.id',
        });
      },

      async createNote({ deviceId, body }, { actor, idempotencyKey }) {
        await authorizeDevice(database, actor, deviceId);
        const now = clock.getTime();
        const id = await createOnce(database, idempotencyKey, async (transaction) => {
          const note = await transaction
            .insertInto('notes')
            .values({ deviceId, body, authorId: actor.id, createdAt: now, updatedAt: now })
            .returning(['id', 'deviceId'])
            .executeTakeFirstOrThrow();
          await recordAudit(transaction, buildAuditEntry(actor, 'note.create', note));
          return note.id;
        });
        return selectRecord(selectNotes(database), id);
      },

      updateNote: ({ id, body }, { actor }) =>
        database.transaction().execute(async (transaction) => {
          const note = await lockOwnNote(transaction, actor, id);
          const changes = { body, updatedAt: clock.getTime().toISOString() };
          await transaction.updateTable('notes').set(changes).where('id', '=', id).execute();
          await recordAudit(transaction, buildAuditEntry(actor, 'note.update', note));
          return { ...note, ...changes };
        }),

      deleteNote: ({ id }, { actor }) =>
        database.transaction().execute(async (transaction) => {
          const note = await lockOwnNote(transaction, actor, id);
          await transaction.deleteFrom('notes').where('id', '=', id).execute();
          await recordAudit(transaction, buildAuditEntry(actor, 'note.delete', note));
        }),
    },
  };
}
