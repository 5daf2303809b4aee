import type { Alert } from '@handrail/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { alertStateLabels, severityLabels } from '../../records/labels';
import { Badge } from '../../ui/Badge';
import { useDateFormatter } from '../../ui/dateFormatter';
import { formatDuration } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { StatusLabel } from '../../ui/StatusLabel';
import { Text } from '../../ui/Text';
import { useHasPermission } from '../../workspace/useProfile';
import { AlertControls } from './AlertControls';

function ResolutionNotice({ alert, resolvedAt }: { alert: Alert; resolvedAt: string }): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const resolvedMs = Date.parse(resolvedAt);
  // The server comments on every resolution, at the time of it.
  const comment = alert.comments.find(
    ({ authorId, createdAt }) => authorId === null && Date.parse(createdAt) === resolvedMs,
  );
  return (
    <Notice
      tone="positive"
      title={`Ended after ${formatDuration(resolvedMs - Date.parse(alert.createdAt))}`}
      text={comment?.body ?? formatDateTime(resolvedAt)}
    />
  );
}

export function AlertSummary({ alert }: { alert: Alert }): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const canUpdate = useHasPermission('alert.update');
  return (
    <Stack surface padding="lg" gap="md">
      <Stack gap="xs">
        <Stack direction="row" gap="md" wrap>
          <Badge {...severityLabels[alert.severity]} />
          <StatusLabel {...alertStateLabels[alert.state]} />
        </Stack>
        <Text variant="title" heading>
          {alert.title}
        </Text>
        <Text variant="secondary">Raised {formatDateTime(alert.createdAt)}</Text>
      </Stack>
      {alert.resolvedAt && <ResolutionNotice alert={alert} resolvedAt={alert.resolvedAt} />}
      {alert.snoozedUntil && (
        <Notice icon={BellOff} text={`Snoozed until ${formatDateTime(alert.snoozedUntil)}`} />
      )}
      {canUpdate && <AlertControls alert={alert} />}
    </Stack>
  );
}
