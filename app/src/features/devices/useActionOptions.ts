import type { ActionInput, ActionKey } from '@handrail/contract';
import CircleX from 'lucide-react-native/icons/circle-x';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useActionLauncher } from '../../navigation/actionLauncher';
import type { IconComponent } from '../../ui/Icon';
import type { SheetOption } from '../../ui/OptionSheet';
import { useResponse } from '../../workspace/queries/useResponse';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';

type ListActionOptions = (
  actionKeys: readonly ActionKey[],
  parameters: ActionInput['parameters'],
) => SheetOption[];

const icons: Record<string, IconComponent> = {
  startService: Play,
  stopService: CircleStop,
  restartService: RotateCw,
  endProcess: CircleX,
} satisfies Partial<Record<ActionKey, IconComponent>>;

/** Menu options for those of `actionKeys` that the server permits on the device. */
export function useActionOptions(deviceId: string): ListActionOptions {
  const launchAction = useActionLauncher();
  const isOnline = useIsOnline();
  const permittedActions = useResponse('listDeviceActions', { id: deviceId }).data?.items ?? [];
  return (actionKeys, parameters) =>
    permittedActions
      .filter((action) => actionKeys.some((key) => key === action.key))
      .map(({ key, label, destructive, unavailableReason }) => ({
        label,
        icon: icons[key],
        destructive,
        subtitle: unavailableReason ?? undefined,
        disabled: !isOnline || unavailableReason !== null,
        onSelect: () => launchAction({ deviceIds: [deviceId], actionKey: key, parameters }),
      }));
}
