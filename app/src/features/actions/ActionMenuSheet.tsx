import { actionDefinitions, actionKeys, type ActionKey, type DeviceAction } from '@handrail/contract';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileCode from 'lucide-react-native/icons/file-code';
import Globe from 'lucide-react-native/icons/globe';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Network from 'lucide-react-native/icons/network';
import Power from 'lucide-react-native/icons/power';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '../../records/QueryView';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/format';
import type { IconComponent } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { useResponse } from '../../workspace/queries/useResponse';
import { useProfile } from '../../workspace/useProfile';
import type { SheetState } from './steps';

/** The menu lists only these. The actions on one service or process start from that row. */
const menuIcons: Record<string, IconComponent> = {
  runScript: FileCode,
  runCommand: SquareTerminal,
  diagnoseNetwork: Network,
  diagnoseDisk: HardDrive,
  flushDns: Globe,
  refreshInventory: ClipboardList,
  wake: AlarmClock,
  reboot: RotateCw,
  shutdown: Power,
} satisfies Partial<Record<ActionKey, IconComponent>>;

interface ActionMenuSheetProps {
  sheet: SheetState;
  deviceIds: readonly string[];
  onSelect: (actionKey: string) => void;
}

export function ActionMenuSheet({ sheet, deviceIds, onSelect }: ActionMenuSheetProps): ReactElement {
  const isBulk = deviceIds.length > 1;
  const deviceActions = useResponse('listDeviceActions', { id: deviceIds[0] ?? '' }, { enabled: !isBulk });
  const roleActions = useRoleActions();

  function renderActions(actions: readonly DeviceAction[]): ReactNode {
    const menuActions = actions.filter(({ key }) => menuIcons[key]);
    if (menuActions.length === 0)
      return <EmptyState compact title="You can't run any action on this device" />;
    return menuActions.map(({ key, label, unavailableReason }) => (
      <Row
        key={key}
        icon={menuIcons[key]}
        title={label}
        subtitle={unavailableReason}
        disabled={unavailableReason !== null}
        destructive={key === 'reboot' || key === 'shutdown'}
        chevron={key === 'runScript' || key === 'runCommand'}
        onPress={() => onSelect(key)}
      />
    ));
  }

  return (
    <Sheet {...sheet} title={isBulk ? `Actions on ${formatCount(deviceIds.length, 'device')}` : 'Actions'}>
      {isBulk ? (
        renderActions(roleActions)
      ) : (
        <QueryView query={deviceActions} compact>
          {({ items }) => renderActions(items)}
        </QueryView>
      )}
    </Sheet>
  );
}

/** A bulk run's preview then names the devices where the person lacks the right. */
function useRoleActions(): DeviceAction[] {
  const { permissions } = useProfile();
  return actionKeys
    .filter((actionKey) =>
      permissions.some(({ key, allowed }) => allowed && key === `device.action.${actionKey}`),
    )
    .map((key) => ({ ...actionDefinitions[key], key, unavailableReason: null }));
}
