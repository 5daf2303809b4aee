import { overviewListLength } from '@handrail/contract';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { DeviceRow } from '../../records/DeviceRow';
import { QueryStatus } from '../../records/QueryView';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { noFavorites, useFavorites } from './useFavorites';

export function FavoritesSection(): ReactElement {
  const navigation = useAppNavigation();
  const query = useFavorites();
  const devices = query.data ?? [];
  const seeAll = {
    label: `See all ${devices.length}`,
    accessibilityLabel: `See all ${devices.length} favorites`,
    onPress: () => navigation.navigate('Tabs', { screen: 'Favorites' }),
  };
  return (
    <Section title="Favorites" action={devices.length > overviewListLength ? seeAll : undefined}>
      {!query.data && <QueryStatus query={query} compact />}
      {query.data?.length === 0 && <EmptyState {...noFavorites} compact />}
      {devices.slice(0, overviewListLength).map((device) => (
        <DeviceRow key={device.id} device={device} />
      ))}
    </Section>
  );
}
