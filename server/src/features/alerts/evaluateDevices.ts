import { isEqual, uniq, xorWith } from 'es-toolkit';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../core/database/database';
import { lockDevicesById } from '../../core/database/lockDevices';
import { getFleetStatus } from '../mirror/fleetStatus';
import { loadThresholdTable, resolveThresholds } from '../monitoring/thresholds';
import { refreshDeviceStatus } from './deviceStatus';
import { loadMonitoredDevices } from './loadMonitoredDevices';
import { raiseAlerts } from './raiseAlerts';
import { resolveEndedAlerts } from './resolveEndedAlerts';
import type { Condition } from './rules/Condition';
import { evaluateDevice } from './rules/evaluateDevice';
import { offlineGraceMs } from './rules/offlineRule';

async function replaceConditions(
  transaction: DatabaseTransaction,
  replacements: { deviceId: string; conditions: Condition[] }[],
): Promise<void> {
  if (replacements.length === 0) return;
  const deviceIds = replacements.map(({ deviceId }) => deviceId);
  const rows = replacements.flatMap(({ deviceId, conditions }) =>
    conditions.map((condition) => ({ ...condition, deviceId })),
  );
  await sql`delete from alert_conditions where device_id = any(${deviceIds})`.execute(transaction);
  await sql`insert into alert_conditions (device_id, cause, subject, present_since, critical_since, level)
    select * from json_to_recordset(${JSON.stringify(rows)}) as c(
      "deviceId" bigint, cause text, subject text, "presentSince" timestamptz, "criticalSince" timestamptz, level text
    )`.execute(transaction);
}

/** Makes the devices' alerts and status agree with what is stored about them, in a fixed number of statements. */
export async function evaluateDevices(
  transaction: DatabaseTransaction,
  deviceIds: string[],
  now: Date,
  graceMs = offlineGraceMs,
): Promise<void> {
  if (deviceIds.length === 0) return;
  await lockDevicesById(transaction, deviceIds);
  const devices = await loadMonitoredDevices(transaction, deviceIds, now);
  const fleetStatus = await getFleetStatus({ database: transaction });
  const thresholdTable = await loadThresholdTable(
    transaction,
    uniq(devices.map(({ customerId }) => customerId)),
  );

  const evaluations = devices.flatMap((device) => {
    const thresholds = resolveThresholds(thresholdTable, device.customerId);
    const evaluation = evaluateDevice(device, { now, fleetStatus, thresholds, graceMs });
    const isChanged = xorWith(evaluation.conditions, device.conditions, isEqual).length > 0;
    return isChanged ? [{ ...evaluation, deviceId: device.id }] : [];
  });
  const levelChanges = evaluations.flatMap((evaluation) => evaluation.levelChanges);
  const endedCauses = evaluations.flatMap((evaluation) => evaluation.endedCauses);

  await replaceConditions(transaction, evaluations);
  await raiseAlerts(transaction, levelChanges, now);
  await resolveEndedAlerts(transaction, endedCauses, now);
  await refreshDeviceStatus(transaction, [...levelChanges, ...endedCauses]);
}
