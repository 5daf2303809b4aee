import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { QueryStatus } from '../../records/QueryView';
import { Screen } from '../../ui/Screen';
import { useResponse } from '../../workspace/queries/useResponse';
import { ThresholdsForm } from './ThresholdsForm';

export function ThresholdsScreen({ route }: ScreenProps<'Thresholds'>): ReactElement {
  const { customerId } = route.params;
  const query = useResponse('getThresholds', { customerId });
  if (query.data) return <ThresholdsForm customerId={customerId} {...query.data} />;
  return (
    <Screen>
      <QueryStatus query={query} />
    </Screen>
  );
}
