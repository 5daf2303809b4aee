import type { TimelineEntry } from '@handrail/contract';
import Clock from 'lucide-react-native/icons/clock';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { alertStateLabels, jobStatusLabels, severityLabels, ticketStatusLabels } from '../../records/labels';
import { OwnerCaption } from '../../records/OwnerCaption';
import { RecordList } from '../../records/RecordList';
import { useDateFormatter } from '../../ui/dateFormatter';
import type { IconComponent } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { StatusLabel } from '../../ui/StatusLabel';
import type { Tone } from '../../ui/theme';
import { usePagedResponse } from '../../workspace/queries/usePagedResponse';

interface EntryPresentation {
  icon: IconComponent;
  route?: 'Alert' | 'Job' | 'Ticket';
  statusLabels?: Record<string, { label: string; tone: Tone }>;
}

const presentations: Record<TimelineEntry['kind'], EntryPresentation> = {
  alert: { icon: TriangleAlert, route: 'Alert', statusLabels: alertStateLabels },
  job: { icon: SquareTerminal, route: 'Job', statusLabels: jobStatusLabels },
  ticket: { icon: Ticket, route: 'Ticket', statusLabels: ticketStatusLabels },
  connection: { icon: ScreenShare },
  unknown: { icon: Clock },
};

function TimelineRow({ entry }: { entry: TimelineEntry }): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const navigation = useAppNavigation();
  const { icon, route, statusLabels } = presentations[entry.kind];
  const status = statusLabels?.[entry.status ?? ''] ?? statusLabels?.unknown;
  return (
    <Row
      icon={icon}
      iconTone={
        entry.severity && entry.status !== 'resolved' ? severityLabels[entry.severity].tone : undefined
      }
      title={entry.title}
      subtitle={[formatDateTime(entry.createdAt), entry.accountName].filter(Boolean).join('\n')}
      trailing={status && <StatusLabel {...status} />}
      onPress={route && (() => navigation.push(route, { id: entry.recordId }))}
    />
  );
}

export function TimelineScreen({ route }: ScreenProps<'Timeline'>): ReactElement {
  return (
    <Screen scroll={false}>
      <RecordList
        query={usePagedResponse('listTimeline', route.params)}
        header={<OwnerCaption kind="device" id={route.params.deviceId} />}
        empty={{
          icon: Clock,
          title: 'Nothing has happened yet',
          text: 'Alerts, jobs, tickets and connections appear here.',
        }}
        renderRow={(entry) => <TimelineRow entry={entry} />}
      />
    </Screen>
  );
}
