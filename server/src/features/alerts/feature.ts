import type { Alert, alertEndpoints } from '@handrail/contract';
import { partition } from 'es-toolkit';
import type { Actor } from '../../core/access/Actor';
import { matchesFilter } from '../../core/database/matchesFilter';
import { selectRecord } from '../../core/database/recordQuery';
import { selectPage } from '../../core/database/selectPage';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { changeAlertState, changeAlertStates } from './changeState';
import { createAlertComment } from './comments';
import { resolveRemovedDeviceAlerts } from './resolveEndedAlerts';
import { selectAlerts } from './selectAlerts';
import { sendAlertNotifications } from './sendAlertNotifications';
import { endExpiredSnoozes, snoozeAlert } from './snooze';

export function createAlertsFeature(services: Services): Feature<typeof alertEndpoints> {
  const { database } = services;
  const loadAlert = (actor: Actor, id: string): Promise<Alert> =>
    selectRecord(selectAlerts(database, actor), id);
  return {
    handlers: {
      listAlerts: ({ deviceId, severity, state, ...page }, { actor }) =>
        selectPage(selectAlerts(database, actor).where(matchesFilter({ deviceId, severity, state })), page, {
          time: 'alerts.createdAt',
          id: 'alerts.id',
        }),
      getAlert: ({ id }, { actor }) => loadAlert(actor, id),
      async updateAlert(input, { actor }) {
        await changeAlertState(services, actor, input);
        return loadAlert(actor, input.id);
      },
      async updateAlerts(input, { actor }) {
        const updatedIds = await changeAlertStates(services, actor, input);
        const requestedIds = input.alerts.map(({ id }) => id);
        const alerts = await selectAlerts(database, actor)
          .where('id', 'in', requestedIds)
          .orderBy('id')
          .execute();
        const [updated, skipped] = partition(alerts, ({ id }) => updatedIds.includes(id));
        return { updated, skipped };
      },
      async snoozeAlert(input, { actor }) {
        await snoozeAlert(services, actor, input);
        return loadAlert(actor, input.id);
      },
      async createAlertComment(input, request) {
        await createAlertComment(services, request, input);
        return loadAlert(request.actor, input.id);
      },
    },
    periodicTasks: [
      {
        name: 'sendAlertNotifications',
        intervalMs: 2000,
        async run(signal) {
          await endExpiredSnoozes(services);
          await sendAlertNotifications(services, signal);
        },
      },
      {
        name: 'resolveRemovedDeviceAlerts',
        intervalMs: 10_000,
        run: () => resolveRemovedDeviceAlerts(services),
      },
    ],
  };
}
