import {
  actionDefinitions,
  actionKeys,
  ApiError,
  type DeviceAction,
  type JobDetail,
  type Page,
  type ParsedInput,
} from '@handrail/contract';
import type { Actor } from '../../core/access/Actor';
import { authorizeDevice } from '../../core/access/authorize';
import type { Database } from '../../core/database/database';
import type { AuthenticatedRequest } from '../../core/feature';
import { createOnce } from '../../core/idempotency';
import type { Services } from '../../core/services';
import { enqueueJobs } from '../jobs/enqueueJobs';
import { readJob } from '../jobs/readJob';
import { conflictMessages, findConflict, isActionPermitted, type ConflictCode } from './eligibility';
import { planAction } from './planAction';

export async function listDeviceActions(
  database: Database,
  actor: Actor,
  deviceId: string,
): Promise<Page<DeviceAction>> {
  const device = await authorizeDevice(database, actor, deviceId);
  const items = actionKeys.flatMap((actionKey) => {
    const definition = actionDefinitions[actionKey];
    const conflict = findConflict(device, { ...definition, actionKey });
    if (conflict === 'unsupportedOs' || !isActionPermitted(actor, device, actionKey)) return [];
    return { ...definition, key: actionKey, unavailableReason: conflict && conflictMessages[conflict] };
  });
  return { items, nextCursor: null };
}

export async function runAction(
  { database, clock }: Services,
  { id, ...input }: ParsedInput<'runAction'>,
  { actor, idempotencyKey }: AuthenticatedRequest,
): Promise<JobDetail> {
  const now = clock.getTime();
  // The checks are inside, so that a retried reboot gets its job although the device is offline by then.
  const jobId = await createOnce(database, idempotencyKey, async (transaction) => {
    const device = await authorizeDevice(transaction, actor, id, actionDefinitions[input.actionKey].right);
    const plan = await planAction(transaction, actor, input);
    const conflict = findConflict(device, plan);
    if (conflict) throw createConflictError(conflict);

    const [job] = await enqueueJobs(transaction, {
      plan,
      deviceIds: [id],
      authorId: actor.id,
      batchId: null,
      now,
    });
    if (!job) throw createConflictError('duplicateJob');
    return job.id;
  });
  return readJob({ database, clock }, actor, jobId);
}

function createConflictError(code: ConflictCode): ApiError {
  return new ApiError(409, code, conflictMessages[code]);
}
