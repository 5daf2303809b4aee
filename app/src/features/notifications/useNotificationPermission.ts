import { useQuery } from '@tanstack/react-query';
import type { LocalNotifications } from '../../ports/notifications';
import { usePorts } from '../../ports/PortsContext';
import { ignoreStoreFailure } from '../../workspace/store/monitorWrites';
import type { RecordStore } from '../../workspace/store/RecordStore';
import { useConnection } from '../../workspace/useWorkspaceStatus';
import { useWorkspace } from '../../workspace/Workspace';

const isRequestedKey = 'isNotificationPermissionRequested';

/** Requests at most once for each sign-in, because Android would show its dialog again after a refusal. */
async function checkOrRequestPermission(
  notifications: LocalNotifications,
  store: RecordStore,
): Promise<boolean> {
  if (await notifications.hasPermission()) return true;
  if (await store.getLocalValue(isRequestedKey)) return false;
  await store.saveLocalValue(isRequestedKey, true).catch(ignoreStoreFailure);
  return notifications.requestPermission();
}

/** Asks for the permission once `isNeeded` is true. Undefined until the person has answered, and in the demo. */
export function useNotificationPermission(isNeeded = true): boolean | undefined {
  const { notifications } = usePorts();
  const { store } = useWorkspace();
  const { data } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => checkOrRequestPermission(notifications, store),
    enabled: useConnection() !== 'demo' && isNeeded,
    // The user may be returning from the system's settings.
    refetchOnWindowFocus: true,
  });
  return data;
}
