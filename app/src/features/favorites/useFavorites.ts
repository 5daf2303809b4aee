import type { Device } from '@handrail/contract';
import Star from 'lucide-react-native/icons/star';
import { mapQuery, type Query } from '../../workspace/queries/Query';
import { useResponse } from '../../workspace/queries/useResponse';
import { buildDevicesQuery } from '../../workspace/queries/storeQueries';
import { useStoreQuery } from '../../workspace/queries/useStoreQuery';

export const noFavorites = { icon: Star, title: 'Star a device to pin it here' };

/** The response says which devices are starred; the store, which sync keeps current, has their status. */
export function useFavorites(): Query<Device[]> {
  const favorites = useResponse('listFavorites', {});
  const ids = favorites.data?.items.map(({ id }) => id) ?? [];
  const stored = useStoreQuery(...buildDevicesQuery(ids)).data;
  return mapQuery(favorites, ({ items }) =>
    items.map((item) => stored?.find(({ id }) => id === item.id) ?? item),
  );
}
