import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../records/QueryView';
import { Screen } from '../../ui/Screen';
import { useResponse } from '../../workspace/queries/useResponse';
import { useHasPermission } from '../../workspace/useProfile';
import { ThresholdScope } from './ThresholdScope';
import { ThresholdsForm } from './ThresholdsForm';
import { ThresholdsSummary } from './ThresholdsSummary';

export function ThresholdsScreen({ route }: ScreenProps<'Thresholds'>): ReactElement {
  const { customerId } = route.params;
  const query = useResponse('getThresholds', { customerId });
  const canUpdate = useHasPermission('threshold.update');
  if (canUpdate && query.data) return <ThresholdsForm customerId={customerId} {...query.data} />;
  return (
    <Screen>
      <QueryView query={query}>
        {({ thresholds, isCustom }) => (
          <>
            <ThresholdScope customerId={customerId} isCustom={isCustom} />
            <ThresholdsSummary thresholds={thresholds} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
