import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { usePorts } from '../../ports/PortsContext';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { useNotificationPermission } from './useNotificationPermission';

/** Asks for the notification permission, and links to the system's settings while it is denied. */
export function PermissionNotice(): ReactElement | null {
  const { notifications, toasts } = usePorts();
  const hasPermission = useNotificationPermission();
  if (hasPermission !== false) return null;

  function openSettings(): void {
    notifications.openSystemSettings().catch(() => toasts.showError("Can't open Settings"));
  }

  return (
    <Stack padding="lg">
      <Notice
        tone="warning"
        icon={BellOff}
        title="Notifications are off on this phone"
        text="They still appear in Handrail, but with no banner or sound."
        actions={[{ label: 'Turn on in Settings', onPress: openSettings }]}
      />
    </Stack>
  );
}
