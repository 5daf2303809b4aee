import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { QueryStatus } from '../../records/QueryView';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useResponse } from '../../workspace/queries/useResponse';
import { MaintenanceRow } from './MaintenanceRow';

export function CustomerMonitoring({ customerId }: { customerId: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = useResponse('getCustomerMonitoring', { id: customerId });
  const settings = query.data;
  return (
    <Section title="Monitoring">
      {settings ? (
        <MaintenanceRow
          endpoint="updateCustomerMaintenance"
          id={customerId}
          maintenanceUntil={settings.maintenanceUntil}
        />
      ) : (
        <QueryStatus query={query} compact />
      )}
      <Row
        chevron
        icon={SlidersHorizontal}
        title="Alert thresholds"
        trailing={settings && (settings.hasCustomThresholds ? 'Custom' : 'Standard')}
        onPress={() => navigation.navigate('Thresholds', { customerId })}
      />
    </Section>
  );
}
