import {
  createNotifications,
  type NotificationEvent,
} from '../../../src/features/notifications/createNotifications';
import type { Workspace } from '../workspace';

export type EventFields = Partial<NotificationEvent> & { deviceName?: string };

/** By default, a warning about Northwind's SRV-DC-01 that opens the device. */
export async function buildEvent(
  workspace: Workspace,
  { deviceName = 'SRV-DC-01', ...fields }: EventFields = {},
): Promise<NotificationEvent> {
  const { id, groupId, customerName } = await workspace.findDevice(deviceName);
  return {
    title: `${deviceName} needs attention`,
    body: customerName,
    severity: 'warning',
    targetType: 'device',
    targetId: id,
    scope: { groupId, deviceId: id },
    createdAt: workspace.clock.getTime(),
    ...fields,
  };
}

/** Creates the notifications of the given events, or of one default event, in one transaction. */
export async function notifyAccounts(workspace: Workspace, fieldsOfEvents: EventFields | EventFields[] = {}) {
  const events: NotificationEvent[] = [];
  for (const fields of [fieldsOfEvents].flat()) events.push(await buildEvent(workspace, fields));
  await workspace.database
    .transaction()
    .execute((transaction) => createNotifications(transaction, ...events));
}
