import { buildSearchText } from '@handrail/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import type { DeviceRow } from '../../server/src/core/access/authorize';
import { loadActor } from '../../server/src/core/access/loadActor';
import { changeAlertState } from '../../server/src/features/alerts/changeState';
import { refreshDeviceStatus } from '../../server/src/features/alerts/deviceStatus';
import { raiseAlerts } from '../../server/src/features/alerts/raiseAlerts';
import { resolveEndedAlerts } from '../../server/src/features/alerts/resolveEndedAlerts';
import { sendAlertNotifications } from '../../server/src/features/alerts/sendAlertNotifications';
import { pastIncidents, type PastIncident } from './pastIncidents';
import type { SeedContext } from './SeedContext';

const alertsByCause = {
  cpu: { subject: '', level: 'warning', title: 'High CPU usage', detail: 'CPU is at 93%.' },
  ram: { subject: '', level: 'warning', title: 'High RAM usage', detail: 'RAM is at 93%.' },
  disk: { subject: 'D:', level: 'critical', title: 'Low disk space on D:', detail: 'D: has 5% free.' },
  offline: { subject: '', level: 'critical', title: 'Device offline', detail: 'No contact for 5 minutes.' },
  service: {
    subject: 'Spooler',
    level: 'critical',
    title: 'Print Spooler stopped',
    detail: 'The service is not running.',
  },
} as const;

const recoveriesByCause = {
  cpu: 'CPU is at 31%.',
  ram: 'RAM is at 52%.',
  offline: 'The device is back online.',
};

interface Incident {
  deviceName: string;
  cause: keyof typeof alertsByCause;
  startMinutesAgo: number;
  /** The technician acknowledges the alert and writes this. */
  comment?: string;
}

/** The faults that the simulated fleet starts with. */
const liveIncidents: Incident[] = [
  { deviceName: 'SRV-FILES-01', cause: 'disk', startMinutesAgo: 330 },
  {
    deviceName: 'SRV-SQL-01',
    cause: 'ram',
    startMinutesAgo: 300,
    comment: 'They agreed to a restart of SQL Server after 18:00.',
  },
  { deviceName: 'FRONTDESK-02', cause: 'cpu', startMinutesAgo: 40 },
  { deviceName: 'SRV-PRINT-01', cause: 'service', startMinutesAgo: 9 },
];

async function raiseIncident(
  { services, accounts }: SeedContext,
  device: DeviceRow,
  { cause, startMinutesAgo, comment }: Incident,
): Promise<void> {
  const { database } = services;
  const deviceId = device.id;
  const raisedAt = subMinutes(services.clock.getTime(), startMinutesAgo - 5);
  const searchText = buildSearchText('alert', { ...alertsByCause[cause], deviceName: device.name });
  const change = { ...alertsByCause[cause], cause, deviceId, searchText, previousLevel: null };
  await database.transaction().execute((transaction) => raiseAlerts(transaction, [change], raisedAt));
  if (!comment) return;

  const { id } = await database
    .selectFrom('alerts')
    .select('id')
    .where('deviceId', '=', deviceId)
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  const technician = await loadActor(database, accounts.technician.id);
  const clock = { getTime: () => addMinutes(raisedAt, 4) };
  await changeAlertState({ ...services, clock }, technician, { id, state: 'acknowledged' });
  await database
    .insertInto('alertComments')
    .values({ alertId: id, authorId: technician.id, body: comment, createdAt: addMinutes(raisedAt, 12) })
    .execute();
}

function resolveIncident(
  { services }: SeedContext,
  deviceId: string,
  { cause, endMinutesAgo }: PastIncident,
): Promise<void> {
  const endedCause = { deviceId, cause, subject: '', detail: recoveriesByCause[cause] };
  const endedAt = subMinutes(services.clock.getTime(), endMinutesAgo);
  return services.database.transaction().execute(async (transaction) => {
    await resolveEndedAlerts(transaction, [endedCause], endedAt);
    await refreshDeviceStatus(transaction, [{ deviceId }]);
  });
}

/** Stores what the alert rules need to resolve the alert once its fault is fixed. */
function trackIncident({ services }: SeedContext, deviceId: string, { cause }: Incident): Promise<void> {
  const now = services.clock.getTime();
  const { subject, level } = alertsByCause[cause];
  return services.database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('alertConditions')
      .values({ deviceId, cause, subject, level, presentSince: now })
      .execute();
    if (cause === 'service') {
      await transaction
        .insertInto('serviceWatches')
        .values({ deviceId, name: subject, displayName: 'Print Spooler', state: 'stopped', checkedAt: now })
        .execute();
    }
    await refreshDeviceStatus(transaction, [{ deviceId }]);
  });
}

/** Runs before `seedReadings`, whose latest readings would raise these alerts without their history. */
export async function seedAlerts(context: SeedContext): Promise<void> {
  const findDevice = ({ deviceName }: Incident): DeviceRow | undefined =>
    context.devices.find(({ name }) => name === deviceName);
  for (const incident of pastIncidents) {
    const device = findDevice(incident);
    if (!device) continue;
    await raiseIncident(context, device, incident);
    await resolveIncident(context, device.id, incident);
  }
  for (const incident of liveIncidents) {
    const device = findDevice(incident);
    if (!device) continue;
    await raiseIncident(context, device, incident);
    await trackIncident(context, device.id, incident);
  }
  await sendAlertNotifications(context.services);
}
