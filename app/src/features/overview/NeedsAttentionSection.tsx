import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { DeviceRow } from '../../records/DeviceRow';
import { formatNumber } from '../../ui/format';
import { Section } from '../../ui/Section';
import { useOverview } from './useOverview';

/** Few enough that recent connections start on the first screenful. */
const rowCount = 3;

export function NeedsAttentionSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const overview = useOverview().data;
  if (!overview?.attentionCount) return null;
  const label = `See all ${formatNumber(overview.attentionCount)}`;
  return (
    <Section
      title="Needs attention"
      action={{
        label,
        accessibilityLabel: `${label} that need attention`,
        onPress: () => navigation.navigate('NeedsAttention'),
      }}
    >
      {overview.attentionDevices.slice(0, rowCount).map((device) => (
        <DeviceRow key={device.id} device={device} />
      ))}
    </Section>
  );
}
