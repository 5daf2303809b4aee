import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { CustomerRow } from '../../records/CustomerRow';
import { Section } from '../../ui/Section';
import { useOverview } from './useOverview';

export function CustomerRankingSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const customers = useOverview().data?.rankedCustomers;
  if (!customers?.length) return null;
  return (
    <Section
      title="Customers, worst first"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all customers',
        onPress: () => navigation.navigate('CustomerRanking'),
      }}
    >
      {customers.map((customer) => (
        <CustomerRow key={customer.id} customer={customer} />
      ))}
    </Section>
  );
}
