import type { notificationEndpoints } from '@handrail/contract';
import { selectRecord } from '../../core/database/recordQuery';
import { selectPage } from '../../core/database/selectPage';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { selectNotifications } from './selectNotifications';

export function createNotificationsFeature({ database }: Services): Feature<typeof notificationEndpoints> {
  return {
    handlers: {
      listNotifications: (page, { actor }) =>
        selectPage(selectNotifications(database, actor), page, {
          time: 'notifications.createdAt',
          id: 'notifications.id',
        }),
      getNotification: ({ id }, { actor }) => selectRecord(selectNotifications(database, actor), id),
    },
  };
}
