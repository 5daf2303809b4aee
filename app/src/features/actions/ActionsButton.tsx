import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useActionLauncher } from '../../navigation/actionLauncher';
import { Button } from '../../ui/Button';
import { useProfile } from '../../workspace/useProfile';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';

export function ActionsButton({ deviceId }: { deviceId: string }): ReactElement | null {
  const launchAction = useActionLauncher();
  const isOnline = useIsOnline();
  const { permissions } = useProfile();
  if (!permissions.some(({ key, allowed }) => allowed && key.startsWith('device.action.'))) return null;
  return (
    <Button
      label="Actions"
      variant="secondary"
      icon={Zap}
      grow
      disabled={!isOnline}
      onPress={() => launchAction({ deviceIds: [deviceId] })}
    />
  );
}
