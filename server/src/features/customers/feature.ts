import type { customerEndpoints } from '@handrail/contract';
import { selectRecord } from '../../core/database/recordQuery';
import { selectPage } from '../../core/database/selectPage';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { selectCustomers } from './selectCustomers';

export function createCustomersFeature({ database }: Services): Feature<typeof customerEndpoints> {
  return {
    handlers: {
      listCustomers: (page, { actor }) =>
        selectPage(selectCustomers(database, actor), page, {
          name: 'customers.searchText',
          id: 'customers.id',
        }),
      getCustomer: ({ id }, { actor }) => selectRecord(selectCustomers(database, actor), id),
    },
  };
}
