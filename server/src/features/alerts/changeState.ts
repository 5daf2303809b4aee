import { ApiError, canChangeAlertState, type AlertState, type ParsedInput } from '@handrail/contract';
import type { Actor } from '../../core/access/Actor';
import { authorizeDevice } from '../../core/access/authorize';
import { violatesConstraint, type DatabaseTransaction } from '../../core/database/database';
import { matchesFilter } from '../../core/database/matchesFilter';
import { assertVersion } from '../../core/errors';
import type { Services } from '../../core/services';
import { recordActivity, type AlertActivity } from './comments';
import { refreshDeviceStatus } from './deviceStatus';
import { lockAlerts, type AlertRow } from './lockAlerts';
import { cancelNotifications, scheduleReminders } from './schedule';

const activitiesByState: Record<AlertState, AlertActivity> = {
  open: { action: 'alert.reopen', description: 'reopened this alert' },
  acknowledged: { action: 'alert.acknowledge', description: 'acknowledged this alert' },
  resolved: { action: 'alert.resolve', description: 'resolved this alert' },
};

const refusalsByCurrentState: Record<AlertState, string> = {
  open: 'This alert is open. Acknowledge it first.',
  acknowledged: 'This alert is already acknowledged',
  resolved: 'This alert is already resolved',
};

async function writeState(
  transaction: DatabaseTransaction,
  actor: Actor,
  alerts: AlertRow[],
  state: AlertState,
  now: Date,
): Promise<void> {
  const alertIds = alerts.map(({ id }) => id);
  await transaction
    .updateTable('alerts')
    .set({ state, resolvedAt: state === 'resolved' ? now : null, snoozedUntil: null })
    .where('id', 'in', alertIds)
    .execute();
  if (state === 'open') await scheduleReminders(transaction, alerts, now);
  else await cancelNotifications(transaction, alerts);
  await refreshDeviceStatus(transaction, alerts);
  await recordActivity(transaction, actor, alerts, activitiesByState[state], now);
}

/** A cause can get worse or better while its alert is resolved. */
async function refreshSeverity(transaction: DatabaseTransaction, alert: AlertRow): Promise<AlertRow> {
  const { id, deviceId, cause, subject } = alert;
  const condition = await transaction
    .selectFrom('alertConditions')
    .select('level')
    .where(matchesFilter({ deviceId, cause, subject }))
    .executeTakeFirst();
  const severity = condition?.level;
  if (!severity || severity === alert.severity) return alert;
  await transaction.updateTable('alerts').set({ severity }).where('id', '=', id).execute();
  return { ...alert, severity };
}

export async function changeAlertState(
  { database, clock }: Services,
  actor: Actor,
  { id, state, version }: ParsedInput<'updateAlert'>,
): Promise<void> {
  try {
    await database.transaction().execute(async (transaction) => {
      const [alert] = await lockAlerts(transaction, actor, [id]);
      assertVersion(alert, version);
      if (!canChangeAlertState(alert.state, state)) {
        throw new ApiError(409, 'invalidTransition', refusalsByCurrentState[alert.state]);
      }
      if (state === 'open' && (await authorizeDevice(transaction, actor, alert.deviceId)).removedAt) {
        throw new ApiError(409, 'deviceRemoved', "This device was removed, so its alerts can't be reopened");
      }
      const currentAlert = state === 'open' ? await refreshSeverity(transaction, alert) : alert;
      await writeState(transaction, actor, [currentAlert], state, clock.getTime());
    });
  } catch (error) {
    if (!violatesConstraint(error, 'alerts_one_live_per_cause')) throw error;
    throw new ApiError(409, 'newerAlertExists', 'This device already has another alert for the same problem');
  }
}

/** Returns the ids of the alerts that changed. A stale alert, or one in another state, is skipped. */
export function changeAlertStates(
  { database, clock }: Services,
  actor: Actor,
  { alerts: references, state }: ParsedInput<'updateAlerts'>,
): Promise<string[]> {
  const versionsById = new Map(references.map(({ id, version }) => [id, version]));
  const isCurrent = ({ id, version }: AlertRow): boolean => (versionsById.get(id) ?? version) === version;
  return database.transaction().execute(async (transaction) => {
    const alerts = await lockAlerts(transaction, actor, [...versionsById.keys()]);
    const changeable = alerts.filter((alert) => isCurrent(alert) && canChangeAlertState(alert.state, state));
    if (changeable.length > 0) await writeState(transaction, actor, changeable, state, clock.getTime());
    return changeable.map(({ id }) => id);
  });
}
