import type { Alert } from '@handrail/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { Row, type RowProps } from '../ui/Row';
import { alertStateLabels, severityLabels } from './labels';
import { StatusAndTime } from './StatusAndTime';

const snoozedLabel = { label: 'Snoozed', tone: 'neutral' } as const;

export const AlertRow = memo(function AlertRow({
  alert,
  ...rowProps
}: { alert: Alert } & Partial<RowProps>): ReactElement {
  const navigation = useAppNavigation();
  const severity = severityLabels[alert.severity];
  const status = alert.snoozedUntil ? snoozedLabel : alertStateLabels[alert.state];
  return (
    <Row
      icon={alert.snoozedUntil ? BellOff : TriangleAlert}
      iconTone={alert.state === 'resolved' ? 'neutral' : severity.tone}
      title={alert.title}
      subtitle={`${severity.label} · ${alert.deviceName} · ${alert.customerName}`}
      trailing={<StatusAndTime status={status} timestamp={alert.createdAt} />}
      maxLines={3}
      onPress={() => navigation.navigate('Alert', { id: alert.id })}
      {...rowProps}
    />
  );
});
