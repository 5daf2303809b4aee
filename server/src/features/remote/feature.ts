import type { remoteEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createRemoteFeature(_services: Services): Feature<typeof remoteEndpoints> {
  return { handlers: {} };
}
