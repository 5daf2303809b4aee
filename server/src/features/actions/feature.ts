import type { actionEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createActionsFeature(_services: Services): Feature<typeof actionEndpoints> {
  return { handlers: {} };
}
