import type { searchEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createSearchFeature(_services: Services): Feature<typeof searchEndpoints> {
  return { handlers: {} };
}
