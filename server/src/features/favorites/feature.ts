import type { favoriteEndpoints } from '@handrail/contract';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';

export function createFavoritesFeature(_services: Services): Feature<typeof favoriteEndpoints> {
  return { handlers: {} };
}
