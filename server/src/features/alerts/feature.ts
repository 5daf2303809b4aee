import type { alertEndpoints } from '@handrail/contract';
import { matchesFilter } from '../../core/database/matchesFilter';
import { selectRecord } from '../../core/database/recordQuery';
import { selectPage } from '../../core/database/selectPage';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { selectAlerts } from './selectAlerts';

export function createAlertsFeature({ database }: Services): Feature<typeof alertEndpoints> {
  return {
    handlers: {
      listAlerts: ({ deviceId, severity, state, ...page }, { actor }) =>
        selectPage(selectAlerts(database, actor).where(matchesFilter({ deviceId, severity, state })), page, {
          time: 'alerts.createdAt',
          id: 'alerts.id',
        }),
      getAlert: ({ id }, { actor }) => selectRecord(selectAlerts(database, actor), id),
    },
  };
}
