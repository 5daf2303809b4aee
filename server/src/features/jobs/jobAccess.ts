import { actionDefinitions } from '@handrail/contract';
import type { Selectable } from 'kysely';
import { hasDeviceRight, type Actor } from '../../core/access/Actor';
import type { Tables } from '../../core/database/database';
import { isActionPermitted } from '../actions/eligibility';

type JobScope = Pick<Selectable<Tables['jobs']>, 'deviceId' | 'groupId' | 'authorId' | 'actionKey'>;

export function canRunAgain(actor: Actor, { deviceId, groupId, actionKey }: JobScope): boolean {
  return isActionPermitted(actor, { id: deviceId, groupId }, actionKey);
}

export function canCancel(actor: Actor, job: JobScope): boolean {
  return actor.permissions.has('job.cancel') && (job.authorId === actor.id || canRunAgain(actor, job));
}

export function canReadContent(actor: Actor, job: JobScope): boolean {
  if (job.authorId === actor.id) return true;
  switch (actionDefinitions[job.actionKey].right) {
    // A script or command can print anything that the device's administrator can read.
    case 'runCommands':
      return canRunAgain(actor, job);
    // A diagnostic prints the device's configuration.
    case 'inspect':
      return hasDeviceRight(actor, { id: job.deviceId, groupId: job.groupId }, 'inspect');
    default:
      return true;
  }
}
