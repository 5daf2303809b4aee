import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { DeviceCountsBar } from '../../records/DeviceCountsBar';
import { QueryView } from '../../records/QueryView';
import { formatCount } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useOverview } from './useOverview';

export function FleetHealthSection(): ReactElement {
  const navigation = useAppNavigation();
  const overview = useOverview();
  return (
    <Section title="Fleet health">
      <QueryView query={overview} compact>
        {({ deviceCounts }) => <DeviceCountsBar counts={deviceCounts} />}
      </QueryView>
      {overview.data && (
        <Row
          chevron
          icon={TriangleAlert}
          title={formatCount(overview.data.openAlertCount, 'open alert')}
          onPress={() => navigation.navigate('Alerts', { state: 'open' })}
        />
      )}
    </Section>
  );
}
