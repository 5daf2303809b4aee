import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactElement } from 'react';
import { CustomerRow } from '../../records/CustomerRow';
import { RecordList } from '../../records/RecordList';
import { Screen } from '../../ui/Screen';
import { useRecords } from '../../workspace/queries/useRecords';

export function CustomersScreen(): ReactElement {
  return (
    <Screen scroll={false}>
      <RecordList
        query={useRecords('customer', {})}
        empty={{ icon: Briefcase, title: 'No customers', text: 'Ask an admin for access to a device group.' }}
        renderRow={(customer) => <CustomerRow customer={customer} />}
      />
    </Screen>
  );
}
