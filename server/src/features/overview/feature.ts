import type { overviewEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createOverviewFeature(_services: Services): Feature<typeof overviewEndpoints> {
  return { handlers: {} };
}
