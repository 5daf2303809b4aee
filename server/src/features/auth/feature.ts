import type { authEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createAuthFeature(_services: Services): Feature<typeof authEndpoints> {
  return { handlers: {} };
}
