import type { noteEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createNotesFeature(_services: Services): Feature<typeof noteEndpoints> {
  return { handlers: {} };
}
