import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../records/QueryView';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useResponse } from '../../workspace/queries/useResponse';
import { CustomerEditor } from './CustomerEditor';

export function CustomerEditorScreen({ route }: ScreenProps<'CustomerEditor'>): ReactElement {
  const { id } = route.params;
  const query = useResponse('getCustomerSettings', { id });
  if (query.data && !query.data.isReserved) return <CustomerEditor id={id} settings={query.data} />;
  return (
    <Screen>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={Lock}
            title="This customer can't be edited"
            text="It holds the tickets of unknown senders. Open a ticket to move it to its customer."
          />
        )}
      </QueryView>
    </Screen>
  );
}
