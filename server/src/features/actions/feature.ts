import type { actionEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { listDeviceActions, runAction } from './deviceActions';

export function createActionsFeature(services: Services): Feature<typeof actionEndpoints> {
  return {
    handlers: {
      listDeviceActions: ({ id }, { actor }) => listDeviceActions(services.database, actor, id),
      runAction: (input, request) => runAction(services, input, request),
    },
  };
}
