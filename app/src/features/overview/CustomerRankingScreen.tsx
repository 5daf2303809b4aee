import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactElement } from 'react';
import { CustomerRow } from '../../records/CustomerRow';
import { RecordList } from '../../records/RecordList';
import { Screen } from '../../ui/Screen';
import { usePagedResponse } from '../../workspace/queries/usePagedResponse';

export function CustomerRankingScreen(): ReactElement {
  return (
    <Screen scroll={false}>
      <RecordList
        query={usePagedResponse('listRankedCustomers', {})}
        empty={{ icon: Briefcase, title: 'No customer has devices' }}
        renderRow={(customer) => <CustomerRow customer={customer} />}
      />
    </Screen>
  );
}
