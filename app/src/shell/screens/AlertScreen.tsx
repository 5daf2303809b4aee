import type { Alert } from '@handrail/contract';
import Monitor from 'lucide-react-native/icons/monitor';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { AlertComments } from '../../features/alerts/AlertComments';
import { AlertFixes } from '../../features/alerts/AlertFixes';
import { AlertSummary } from '../../features/alerts/AlertSummary';
import { CommentComposer } from '../../features/alerts/CommentComposer';
import { AlertChart } from '../../features/readings/AlertChart';
import { AlertTicketLink } from '../../features/tickets/AlertTicketLink';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../records/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Separator } from '../../ui/Separator';
import { Stack } from '../../ui/Stack';
import { useRecord } from '../../workspace/queries/useRecord';
import { useHasPermission } from '../../workspace/useProfile';
import { useWorkspace } from '../../workspace/Workspace';

/** A live alert is polled, so that the person sees it clear. */
function getPollIntervalMs(alert: Alert | undefined): number | false {
  return alert && alert.state !== 'resolved' ? 3000 : false;
}

export function AlertScreen({ route, navigation }: ScreenProps<'Alert'>): ReactElement {
  const { id } = route.params;
  const { refresh } = useWorkspace();
  const query = useRecord('alert', id, { getPollIntervalMs });
  const canComment = useHasPermission('alert.update') && query.data !== undefined;
  const scrollRef = useRef<ScrollView>(null);

  function showLastComment(): void {
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  return (
    <Screen
      onRefresh={refresh}
      scrollRef={scrollRef}
      footer={canComment && <CommentComposer alertId={id} onSent={showLastComment} />}
    >
      <QueryView query={query}>
        {(alert) => (
          <>
            <AlertSummary alert={alert} />
            <Stack surface>
              <Separator inset />
              <Row
                chevron
                icon={Monitor}
                title={alert.deviceName}
                subtitle={alert.customerName}
                onPress={() => navigation.navigate('Device', { id: alert.deviceId })}
              />
              <Separator />
            </Stack>
            {alert.state !== 'resolved' && <AlertFixes alert={alert} />}
            <AlertChart alert={alert} />
            <AlertTicketLink alert={alert} />
            <AlertComments comments={alert.comments} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
