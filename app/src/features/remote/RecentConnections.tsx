import Info from 'lucide-react-native/icons/info';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useCurrentTime } from '../../records/currentTime';
import { DeviceRow } from '../../records/DeviceRow';
import { useDateFormatter } from '../../ui/dateFormatter';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { buildDevicesQuery } from '../../workspace/queries/storeQueries';
import { useStoreQuery } from '../../workspace/queries/useStoreQuery';
import { recentConnectionsQuery, type RecentConnection } from '../../workspace/recentConnections';
import { useConnection } from '../../workspace/useWorkspaceStatus';
import { getDisabledReason } from './getDisabledReason';
import { GuidanceCard } from './GuidanceCard';
import { useConnectFlow } from './useConnectFlow';

export function RecentConnections(): ReactElement {
  const { formatRelativeTime } = useDateFormatter();
  const navigation = useAppNavigation();
  const connection = useConnection();
  const nowMs = useCurrentTime();
  const flow = useConnectFlow();
  const recents = useStoreQuery(...recentConnectionsQuery).data;
  const ids = recents?.map(({ deviceId }) => deviceId) ?? [];
  const devices = useStoreQuery(...buildDevicesQuery(ids)).data;

  function renderRow({ deviceId, connectedAt }: RecentConnection): ReactElement | undefined {
    const device = devices?.find(({ id }) => id === deviceId);
    if (!device) return undefined;
    const age = formatRelativeTime(connectedAt, nowMs);
    if (connection === 'demo') {
      return (
        <DeviceRow
          key={deviceId}
          device={device}
          icon={ScreenShare}
          subtitle={`${device.customerName} · ${age}`}
        />
      );
    }
    const disabledReason = getDisabledReason(device, connection === 'online');
    return (
      <DeviceRow
        key={deviceId}
        device={device}
        icon={ScreenShare}
        iconTone="accent"
        subtitle={`${device.customerName} · ${disabledReason ?? `Connected ${age}`}`}
        trailing={undefined}
        maxLines={disabledReason ? 0 : undefined}
        disabled={disabledReason !== undefined || flow.isPending}
        onPress={() => flow.connect(deviceId)}
        control={
          <IconButton
            icon={Info}
            label={`Details of ${device.name}`}
            onPress={() => navigation.navigate('Device', { id: deviceId })}
          />
        }
      />
    );
  }

  return (
    <Section title="Recent connections">
      {flow.obstacle && (
        <Stack padding="lg">
          <GuidanceCard flow={flow} />
        </Stack>
      )}
      {recents && devices?.length === 0 && (
        <EmptyState icon={ScreenShare} title="No connections yet" compact />
      )}
      {recents?.map(renderRow)}
    </Section>
  );
}
