import type { operationEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createOperationsFeature(_services: Services): Feature<typeof operationEndpoints> {
  return { handlers: {} };
}
