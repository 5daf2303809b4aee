import type { ActionKey, Alert } from '@handrail/contract';
import Activity from 'lucide-react-native/icons/activity';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Play from 'lucide-react-native/icons/play';
import Power from 'lucide-react-native/icons/power';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useActionLauncher, type ActionRequest } from '../../navigation/actionLauncher';
import { useAppNavigation } from '../../navigation/routes';
import { QueryStatus } from '../../records/QueryView';
import type { IconComponent } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useResponse } from '../../workspace/queries/useResponse';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';

interface Fix {
  title: string;
  icon: IconComponent;
  actionKey: ActionKey;
  parameters?: ActionRequest['parameters'];
}

function listFixes({ cause, subject }: Alert): Fix[] {
  switch (cause) {
    case 'cpu':
    case 'ram':
      return [{ title: 'Reboot', icon: RotateCw, actionKey: 'reboot' }];
    case 'disk':
      return [
        {
          title: 'Clear temporary files',
          icon: Trash2,
          actionKey: 'runScript',
          parameters: { builtInKey: 'clearTempFiles' },
        },
        {
          title: 'Find largest folders',
          icon: FolderSearch,
          actionKey: 'runScript',
          parameters: { builtInKey: 'largestDirectories', variables: { FOLDER: subject } },
        },
        { title: 'Disk diagnostic', icon: HardDrive, actionKey: 'diagnoseDisk' },
      ];
    case 'offline':
      return [{ title: 'Wake', icon: Power, actionKey: 'wake' }];
    case 'service':
      return [
        {
          title: 'Start service',
          icon: Play,
          actionKey: 'startService',
          parameters: { serviceName: subject },
        },
      ];
    case 'unknown':
      return [];
  }
}

/** The actions that suit the alert's cause, among those that the person may run on its device. */
export function AlertFixes({ alert }: { alert: Alert }): ReactElement | null {
  const { deviceId } = alert;
  const navigation = useAppNavigation();
  const launchAction = useActionLauncher();
  const isOnline = useIsOnline();
  const query = useResponse('listDeviceActions', { id: deviceId });
  const fixes = listFixes(alert).flatMap((fix) => {
    const action = query.data?.items.find(({ key }) => key === fix.actionKey);
    return action ? [{ ...fix, unavailableReason: action.unavailableReason }] : [];
  });
  const showsProcesses = alert.cause === 'cpu' || alert.cause === 'ram';
  const showsQueryStatus = isOnline && !query.data;
  if (fixes.length === 0 && !showsProcesses && !showsQueryStatus) return null;

  return (
    <Section title="Next steps">
      {showsProcesses && (
        <Row
          chevron
          icon={Activity}
          iconTone="accent"
          title="Processes"
          subtitle="Heaviest first"
          onPress={() => navigation.navigate('Processes', { deviceId })}
        />
      )}
      {showsQueryStatus && <QueryStatus query={query} compact />}
      {fixes.map(({ title, icon, actionKey, parameters, unavailableReason }) => (
        <Row
          key={title}
          chevron
          icon={icon}
          iconTone="accent"
          title={title}
          subtitle={unavailableReason}
          disabled={!isOnline || unavailableReason !== null}
          onPress={() => launchAction({ deviceIds: [deviceId], actionKey, parameters })}
        />
      ))}
    </Section>
  );
}
