import type { readingEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createReadingsFeature(_services: Services): Feature<typeof readingEndpoints> {
  return { handlers: {} };
}
