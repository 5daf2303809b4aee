import { buildSearchText } from '@handrail/contract';
import type { Backend } from './backend';

/** Gives the technician an unread warning that opens SRV-DC-01, and returns its target. */
export async function insertNotification(workspace: Backend['workspace'], title: string) {
  const { id: deviceId, groupId, customerName: body } = await workspace.findDevice('SRV-DC-01');
  const target = { targetType: 'device', targetId: deviceId } as const;
  await workspace.database
    .insertInto('notifications')
    .values({
      ...target,
      accountId: workspace.technician.id,
      title,
      body,
      severity: 'warning',
      deviceId,
      groupId,
      createdAt: workspace.clock.getTime().toISOString(),
      searchText: buildSearchText('notification', { title, body }),
    })
    .execute();
  return target;
}
