import type { scriptEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createScriptsFeature(_services: Services): Feature<typeof scriptEndpoints> {
  return { handlers: {} };
}
