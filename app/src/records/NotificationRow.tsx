import { targetSchema, type Notification } from '@handrail/contract';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Layers from 'lucide-react-native/icons/layers';
import Monitor from 'lucide-react-native/icons/monitor';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Ticket from 'lucide-react-native/icons/ticket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { createOpenAction } from '../navigation/targets';
import type { IconComponent } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { useRelativeTime } from './currentTime';
import { severityLabels } from './labels';
import { useMarkRead } from './useMarkRead';

const iconsByTargetType: Record<Notification['targetType'], IconComponent> = {
  device: Monitor,
  alert: TriangleAlert,
  ticket: Ticket,
  job: SquareTerminal,
  batch: Layers,
  customer: Briefcase,
  workspace: Bell,
  unknown: Bell,
};

export const NotificationRow = memo(function NotificationRow({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const navigation = useAppNavigation();
  const markRead = useMarkRead();

  function openNotification(): void {
    if (!notification.read) markRead({ id: notification.id });
    // A newer server may name a kind of record that this app has no screen for.
    const target = targetSchema.safeParse(notification).data;
    if (target) navigation.dispatch(createOpenAction(target));
  }

  return (
    <Row
      unread={!notification.read}
      icon={iconsByTargetType[notification.targetType]}
      iconTone={severityLabels[notification.severity].tone}
      title={notification.title}
      subtitle={notification.body}
      trailing={<Text variant="caption">{useRelativeTime(notification.createdAt)}</Text>}
      maxLines={3}
      onPress={openNotification}
    />
  );
});
