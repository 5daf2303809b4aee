import type { batchEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createBatchesFeature(_services: Services): Feature<typeof batchEndpoints> {
  return { handlers: {} };
}
