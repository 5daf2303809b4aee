import type { ReactElement } from 'react';
import { FavoritesSection } from '../../features/favorites/FavoritesSection';
import { CustomerRankingSection } from '../../features/overview/CustomerRankingSection';
import { FleetHealthSection } from '../../features/overview/FleetHealthSection';
import { NeedsAttentionSection } from '../../features/overview/NeedsAttentionSection';
import { RecentConnections } from '../../features/remote/RecentConnections';
import { SyncProgress } from '../../features/sync/SyncProgress';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { useProfile } from '../../workspace/useProfile';
import { useWorkspace } from '../../workspace/Workspace';

export function OverviewScreen(): ReactElement {
  const { refresh } = useWorkspace();
  const { isLinked } = useProfile();
  return (
    <Screen onRefresh={refresh}>
      {!isLinked && (
        <Stack padding="lg">
          <Notice
            tone="warning"
            title="You can't see any devices"
            text="Your account isn't linked to an active MeshCentral user. Ask your workspace's admin to link it."
          />
        </Stack>
      )}
      <SyncProgress />
      <FleetHealthSection />
      <NeedsAttentionSection />
      <RecentConnections />
      <FavoritesSection />
      <CustomerRankingSection />
    </Screen>
  );
}
