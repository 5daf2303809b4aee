import { ApiError, type ParsedInput } from '@handrail/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Actor } from '../../core/access/Actor';
import { assertVersion } from '../../core/errors';
import type { Services } from '../../core/services';
import { recordActivity } from './comments';
import { lockAlerts } from './lockAlerts';
import { scheduleNotifications, scheduleReminders } from './schedule';

export function snoozeAlert(
  { database, clock }: Services,
  actor: Actor,
  { id, minutes, version }: ParsedInput<'snoozeAlert'>,
): Promise<void> {
  const now = clock.getTime();
  const snoozedUntil = minutes === null ? null : addMinutes(now, minutes);
  return database.transaction().execute(async (transaction) => {
    const [alert] = await lockAlerts(transaction, actor, [id]);
    assertVersion(alert, version);
    if (alert.state === 'resolved')
      throw new ApiError(409, 'invalidTransition', 'This alert is already resolved');

    await transaction.updateTable('alerts').set({ snoozedUntil }).where('id', '=', id).execute();
    if (alert.state === 'open') {
      if (snoozedUntil) await scheduleNotifications(transaction, [alert], 'snoozeEnded', snoozedUntil);
      else await scheduleReminders(transaction, [alert], now);
    }
    const description = snoozedUntil
      ? `snoozed this alert for ${formatDistanceStrict(snoozedUntil, now)}`
      : 'ended the snooze';
    const activity = { action: 'alert.snooze', details: { snoozedUntil }, description } as const;
    await recordActivity(transaction, actor, [alert], activity, now);
  });
}

export async function endExpiredSnoozes({ database, clock }: Services): Promise<void> {
  const expiredIds = database
    .selectFrom('alerts')
    .select('id')
    .where('snoozedUntil', '<=', clock.getTime().toISOString())
    .forNoKeyUpdate()
    .skipLocked();
  await database.updateTable('alerts').set({ snoozedUntil: null }).where('id', 'in', expiredIds).execute();
}
