import type { syncEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createSyncFeature(_services: Services): Feature<typeof syncEndpoints> {
  return { handlers: {} };
}
