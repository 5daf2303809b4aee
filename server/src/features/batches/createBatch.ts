import { ApiError, type Batch, type ParsedInput } from '@handrail/contract';
import { difference } from 'es-toolkit';
import { recordAudit } from '../../core/audit';
import type { AuthenticatedRequest } from '../../core/feature';
import { createOnce } from '../../core/idempotency';
import type { Services } from '../../core/services';
import { conflictMessages } from '../actions/eligibility';
import { planAction } from '../actions/planAction';
import { enqueueJobs } from '../jobs/enqueueJobs';
import { previewBatch } from './previewBatch';
import { readBatch } from './readBatch';

export async function createBatch(
  { database, clock }: Services,
  { deviceIds: selectedIds, ...input }: ParsedInput<'createBatch'>,
  { actor, idempotencyKey }: AuthenticatedRequest,
): Promise<Batch> {
  const id = await createOnce(database, idempotencyKey, async (transaction) => {
    const plan = await planAction(transaction, actor, input);
    const { deviceIds, skipped } = await previewBatch(transaction, actor, plan, selectedIds);
    if (deviceIds.length === 0) throw createEmptyBatchError();

    const { id: batchId } = await transaction
      .insertInto('batches')
      .defaultValues()
      .returning('id')
      .executeTakeFirstOrThrow();
    const jobs = await enqueueJobs(transaction, {
      plan,
      deviceIds,
      authorId: actor.id,
      batchId,
      now: clock.getTime(),
    });
    const queuedIds = jobs.map(({ deviceId }) => deviceId);
    if (queuedIds.length === 0) throw createEmptyBatchError();

    const skipReasons = Object.fromEntries([
      ...skipped.map(({ deviceId, reason }) => [deviceId, reason]),
      // A concurrent request queued the same action on these after the preview.
      ...difference(deviceIds, queuedIds).map((deviceId) => [deviceId, conflictMessages.duplicateJob]),
    ]);
    await transaction
      .updateTable('batches')
      .set({ skipReasons: JSON.stringify(skipReasons) })
      .where('id', '=', batchId)
      .execute();
    await recordAudit(transaction, {
      actorId: actor.id,
      action: 'batch.create',
      targetType: 'batch',
      targetId: batchId,
      details: { ...plan, deviceIds: queuedIds, skipReasons },
    });
    return batchId;
  });
  return readBatch(database, actor, id);
}

function createEmptyBatchError(): ApiError {
  return new ApiError(409, 'noEligibleDevices', "This can't run on any of these devices");
}
