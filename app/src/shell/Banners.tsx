import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFleetStaleSince } from '../features/overview/useOverview';
import { useLastSyncTime } from '../features/sync/useLastSyncTime';
import { useCurrentTime } from '../records/currentTime';
import { saveFailureMessage } from '../session/errors';
import { Banner } from '../ui/Banner';
import { useDateFormatter } from '../ui/dateFormatter';
import { useTheme } from '../ui/theme';
import { useConnection, useHasStoreFailed } from '../workspace/useWorkspaceStatus';
import { useWorkspace } from '../workspace/Workspace';

interface BannersProps {
  onExitDemo: () => void;
  children: ReactNode;
}

function useBanners(onExitDemo: () => void): ComponentProps<typeof Banner>[] {
  const { formatRelativeTime } = useDateFormatter();
  const { refresh } = useWorkspace();
  const connection = useConnection();
  const hasStoreFailed = useHasStoreFailed();
  const fleetStaleSince = useFleetStaleSince();
  const lastSyncTime = useLastSyncTime();
  const nowMs = useCurrentTime();
  const dataAge = lastSyncTime ? ` Updated ${formatRelativeTime(lastSyncTime, nowMs)}.` : '';

  const banners: ComponentProps<typeof Banner>[] = [];
  if (connection === 'demo') {
    banners.push({
      tone: 'accent',
      text: 'DEMO – read-only',
      action: { label: 'Exit demo', onPress: onExitDemo },
    });
  } else if (connection === 'noNetwork') {
    banners.push({ tone: 'warning', icon: WifiOff, text: `You're offline.${dataAge}` });
  } else if (connection === 'unreachable') {
    const action = { label: 'Retry', onPress: () => void refresh() };
    banners.push({ tone: 'warning', icon: CloudOff, text: `Can't reach the workspace.${dataAge}`, action });
  } else if (fleetStaleSince) {
    const age = formatRelativeTime(fleetStaleSince, nowMs);
    banners.push({
      tone: 'warning',
      icon: CloudOff,
      text: `Device data is stale. MeshCentral last answered ${age}.`,
    });
  }
  if (hasStoreFailed) {
    banners.push({
      tone: 'critical',
      icon: HardDrive,
      text: saveFailureMessage,
    });
  }
  return banners;
}

/** Banners take the status bar's inset and push the navigator down. */
export function Banners({ onExitDemo, children }: BannersProps): ReactElement {
  const banners = useBanners(onExitDemo);
  const insets = useSafeAreaInsets();
  const theme = useTheme();
  const hasBanners = banners.length > 0;
  const remainingInsets = useMemo(() => (hasBanners ? { ...insets, top: 0 } : insets), [hasBanners, insets]);
  return (
    <>
      {hasBanners && (
        <View style={{ paddingTop: insets.top, backgroundColor: theme.colors.surface }}>
          {banners.map((banner, index) => (
            <Banner key={index} {...banner} />
          ))}
        </View>
      )}
      <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
