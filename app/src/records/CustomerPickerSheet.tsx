import { maxQueryLength, minQueryLength, type Customer } from '@handrail/contract';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { OptionSheet } from '../ui/OptionSheet';
import { SearchField } from '../ui/SearchField';
import type { SheetProps } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { useServerQuery } from '../workspace/queries/serverQuery';
import { QueryStatus } from './QueryView';

/** A longer list is narrowed by search. */
const limit = 20;

interface CustomerPickerSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  selectedId: string | undefined;
  /** Called after the sheet has closed, and only for a customer other than the selected one. */
  onSelect: (customer: Customer) => void;
}

export function CustomerPickerSheet({
  selectedId,
  onSelect,
  ...sheetProps
}: CustomerPickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const isSearching = query.trim().length >= minQueryLength;
  const list = useServerQuery('listCustomers', { limit }, { enabled: sheetProps.visible });
  const search = useServerQuery(
    'search',
    { query, kind: 'customer', limit },
    { enabled: sheetProps.visible && isSearching },
  );
  const customers = (isSearching ? search.data?.customers : list.data)?.items;

  return (
    <OptionSheet
      {...sheetProps}
      options={(customers ?? []).map((customer) => ({
        label: customer.name,
        checked: customer.id === selectedId,
        onSelect: () => customer.id !== selectedId && onSelect(customer),
      }))}
    >
      {list.data?.nextCursor && (
        <Stack paddingHorizontal="lg" paddingVertical="xs">
          <SearchField
            label="Search all customers"
            value={query}
            onChangeText={setQuery}
            maxLength={maxQueryLength}
          />
        </Stack>
      )}
      <QueryStatus query={isSearching ? search : list} compact />
      {customers?.length === 0 && <EmptyState compact title="No customer matches" />}
    </OptionSheet>
  );
}
