import type { Selectable } from 'kysely';
import type { Actor } from '../../core/access/Actor';
import type { Tables } from '../../core/database/database';
import { isActionPermitted } from '../actions/eligibility';

type JobScope = Pick<Selectable<Tables['jobs']>, 'deviceId' | 'groupId' | 'authorId' | 'actionKey'>;

export function canRunAgain(actor: Actor, { deviceId, groupId, actionKey }: JobScope): boolean {
  return isActionPermitted(actor, { id: deviceId, groupId }, actionKey);
}

export function canCancel(actor: Actor, job: JobScope): boolean {
  return actor.permissions.has('job.cancel') && (job.authorId === actor.id || canRunAgain(actor, job));
}

/** A script or command can print anything that the device's administrator can read. */
export function canReadContent(actor: Actor, job: JobScope): boolean {
  const runsCustomCode = job.actionKey === 'runScript' || job.actionKey === 'runCommand';
  return !runsCustomCode || job.authorId === actor.id || canRunAgain(actor, job);
}
