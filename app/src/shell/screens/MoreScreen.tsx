import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CircleUser from 'lucide-react-native/icons/circle-user';
import FileCode from 'lucide-react-native/icons/file-code';
import Lock from 'lucide-react-native/icons/lock';
import Monitor from 'lucide-react-native/icons/monitor';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { usePorts } from '../../ports/PortsContext';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useHasPermission } from '../../workspace/useProfile';
import { useConnection } from '../../workspace/useWorkspaceStatus';

export function MoreScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const { appVersion } = usePorts().settings;
  const isDemo = useConnection() === 'demo';
  const canRunScripts = useHasPermission('device.action.runScript');
  const canUpdateWorkspace = useHasPermission('workspace.update');
  return (
    <Screen>
      <Section title="Work">
        <Row chevron icon={TriangleAlert} title="Alerts" onPress={() => navigate('Alerts', {})} />
        <Row chevron icon={Ticket} title="Tickets" onPress={() => navigate('Tickets', {})} />
        <Row chevron icon={SquareTerminal} title="Jobs" onPress={() => navigate('Jobs')} />
      </Section>
      <Section title="Fleet">
        <Row chevron icon={Monitor} title="Devices" onPress={() => navigate('Devices', {})} />
        <Row chevron icon={Briefcase} title="Customers" onPress={() => navigate('Customers')} />
        {(canRunScripts || isDemo) && (
          <Row chevron icon={FileCode} title="Scripts" onPress={() => navigate('Scripts')} />
        )}
        <Row
          chevron
          icon={SlidersHorizontal}
          title="Alert thresholds"
          onPress={() => navigate('Thresholds', {})}
        />
      </Section>
      <Section title="Settings" footer={`Handrail ${appVersion}`}>
        <Row
          chevron
          icon={Bell}
          title="Notification settings"
          onPress={() => navigate('NotificationSettings')}
        />
        <Row chevron icon={Lock} title="Security" onPress={() => navigate('Security')} />
        <Row chevron icon={ScreenShare} title="Remote App" onPress={() => navigate('RemoteApp')} />
        {canUpdateWorkspace && (
          <Row
            chevron
            icon={ShieldCheck}
            title="Workspace policy"
            onPress={() => navigate('WorkspacePolicy')}
          />
        )}
        <Row chevron icon={CircleUser} title="Account" onPress={() => navigate('Account')} />
      </Section>
    </Screen>
  );
}
