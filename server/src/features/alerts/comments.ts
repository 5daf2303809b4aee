import { ApiError, type ParsedInput } from '@handrail/contract';
import { sql } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import { recordAudit, type AuditEntry } from '../../core/audit';
import type { DatabaseTransaction } from '../../core/database/database';
import type { AuthenticatedRequest } from '../../core/feature';
import { createOnce } from '../../core/idempotency';
import type { Services } from '../../core/services';
import { lockAlerts } from './lockAlerts';

/** Comments are part of the alert's record, so their number bounds its size. */
const maxCommentCount = 100;

export async function insertServerComments(
  transaction: DatabaseTransaction,
  comments: { alertId: string; body: string }[],
  createdAt: Date,
): Promise<void> {
  await sql`insert into alert_comments (alert_id, body, created_at)
    select "alertId", body, ${createdAt}
    from json_to_recordset(${JSON.stringify(comments)}) as c("alertId" bigint, body text)`.execute(
    transaction,
  );
}

export interface AlertActivity extends Pick<AuditEntry, 'action' | 'details'> {
  /** Follows the person's name, such as "acknowledged this alert". */
  description: string;
}

/** Records what a person did to `alerts`, in their comments and in the audit log. */
export async function recordActivity(
  transaction: DatabaseTransaction,
  actor: Actor,
  alerts: { id: string }[],
  { description, ...entry }: AlertActivity,
  now: Date,
): Promise<void> {
  const { name } = await transaction
    .selectFrom('accounts')
    .select('name')
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();
  const comments = alerts.map(({ id }) => ({ alertId: id, body: `${name} ${description}.` }));
  await insertServerComments(transaction, comments, now);
  await recordAudit(
    transaction,
    ...alerts.map(({ id }) => ({ ...entry, actorId: actor.id, targetType: 'alert', targetId: id })),
  );
}

export async function createAlertComment(
  { database, clock }: Services,
  { actor, idempotencyKey }: AuthenticatedRequest,
  { id: alertId, body }: ParsedInput<'createAlertComment'>,
): Promise<void> {
  await createOnce(database, idempotencyKey, async (transaction) => {
    await lockAlerts(transaction, actor, [alertId]);
    const earlierComments = await transaction
      .selectFrom('alertComments')
      .select('id')
      .where('alertId', '=', alertId)
      .where('authorId', 'is not', null)
      .execute();
    if (earlierComments.length >= maxCommentCount) {
      const detail = `An alert holds at most ${maxCommentCount} comments. Continue in a ticket.`;
      throw new ApiError(409, 'tooManyComments', detail);
    }

    const comment = await transaction
      .insertInto('alertComments')
      .values({ alertId, authorId: actor.id, body, createdAt: clock.getTime() })
      .returning('id')
      .executeTakeFirstOrThrow();
    // The update makes phones synchronize the alert.
    await transaction
      .updateTable('alerts')
      .set({ version: sql`version + 1` })
      .where('id', '=', alertId)
      .execute();
    await recordAudit(transaction, {
      actorId: actor.id,
      action: 'alert.comment',
      targetType: 'alert',
      targetId: alertId,
      details: { commentId: comment.id },
    });
    return comment.id;
  });
}
