import type { accountEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createAccountsFeature(_services: Services): Feature<typeof accountEndpoints> {
  return { handlers: {} };
}
