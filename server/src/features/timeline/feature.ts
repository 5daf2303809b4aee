import type { timelineEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createTimelineFeature(_services: Services): Feature<typeof timelineEndpoints> {
  return { handlers: {} };
}
