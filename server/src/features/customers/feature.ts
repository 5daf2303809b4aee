import type { customerEndpoints } from '@handrail/contract';
import { selectRecord } from '../../core/database/recordQuery';
import { selectPage } from '../../core/database/selectPage';
import type { Feature } from '../../core/feature';
import type { Services } from '../../core/services';
import { getCustomerSettings, updateCustomer } from './customerSettings';
import { moveDeviceGroup } from './moveDeviceGroup';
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
      getCustomerSettings: ({ id }, { actor }) => getCustomerSettings(database, actor, id),
      async updateCustomer(input, { actor }) {
        await updateCustomer(database, actor, input);
        return selectRecord(selectCustomers(database, actor), input.id);
      },
      async moveDeviceGroup(input, { actor }) {
        await moveDeviceGroup(database, actor, input);
        return selectRecord(selectCustomers(database, actor), input.customerId);
      },
    },
  };
}
