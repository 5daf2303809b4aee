import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { ContactsSection } from '../../features/customers/ContactsSection';
import { CustomerSummary } from '../../features/customers/CustomerSummary';
import { CustomerMonitoring } from '../../features/monitoring/CustomerMonitoring';
import type { ScreenProps } from '../../navigation/routes';
import { ScrolledTitle } from '../../navigation/ScrolledTitle';
import { DeviceList } from '../../records/DeviceList';
import { DeviceRow } from '../../records/DeviceRow';
import { QueryStatus } from '../../records/QueryView';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useRecord } from '../../workspace/queries/useRecord';
import { useRecords } from '../../workspace/queries/useRecords';

export function CustomerScreen({ route, navigation }: ScreenProps<'Customer'>): ReactElement {
  const customerId = route.params.id;
  const query = useRecord('customer', customerId);
  const devices = useRecords('device', { customerId });
  const customer = query.data;
  if (!customer) {
    return (
      <Screen>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  return (
    <ScrolledTitle title={customer.name}>
      <DeviceList
        query={devices}
        renderRow={(device, selectionProps) => (
          <DeviceRow device={device} hidesCustomer {...selectionProps} />
        )}
        empty={{ compact: true, title: 'No devices' }}
        header={
          <>
            <QueryStatus query={query} />
            <CustomerSummary customer={customer} />
            <Section>
              <Row
                chevron
                icon={Ticket}
                title="Tickets"
                onPress={() => navigation.push('Tickets', { customerId })}
              />
            </Section>
            <ContactsSection contacts={customer.contacts} />
            {customer.deviceCount > 0 && <CustomerMonitoring customerId={customerId} />}
            <Stack padding="lg">
              <Text variant="label" heading>
                Devices
              </Text>
            </Stack>
          </>
        }
      />
    </ScrolledTitle>
  );
}
