import type { monitoringEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createMonitoringFeature(_services: Services): Feature<typeof monitoringEndpoints> {
  return { handlers: {} };
}
