import { canChangeAlertState, type Alert, type EndpointInput } from '@handrail/contract';
import type { ReactElement } from 'react';
import { usePorts } from '../../ports/PortsContext';
import type { ButtonProps } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { SelectionBar } from '../../ui/SelectionBar';
import { Text } from '../../ui/Text';
import { useWrite } from '../../workspace/queries/useWrite';

interface AlertSelectionBarProps {
  alerts: readonly Alert[];
  /** Null ends the selection. */
  onChangeSelection: (ids: readonly string[] | null) => void;
}

export function AlertSelectionBar({ alerts, onChangeSelection }: AlertSelectionBarProps): ReactElement {
  const { toasts } = usePorts();
  const update = useWrite('updateAlerts', {
    onSuccess({ updated, skipped }, { state }) {
      const summary = `${formatCount(updated.length, 'alert')} ${state}`;
      const remainingIds = skipped.filter((alert) => alert.state !== state).map(({ id }) => id);
      if (remainingIds.length === 0) toasts.showSuccess(summary);
      else toasts.showError(`${summary}, ${remainingIds.length} skipped`);
      onChangeSelection(remainingIds.length === 0 ? null : remainingIds);
    },
  });

  function buildAction(label: string, state: EndpointInput<'updateAlerts'>['state']): ButtonProps {
    const isApplicable = alerts.some((alert) => canChangeAlertState(alert.state, state));
    return {
      label,
      disabled: !isApplicable || update.isDisabled || update.isPending,
      onPress: () => update.submit({ state, alerts: alerts.map(({ id, version }) => ({ id, version })) }),
    };
  }

  return (
    <>
      {alerts.some(({ state }) => state === 'open') && (
        <Text variant="caption">Acknowledge an open alert before you resolve it.</Text>
      )}
      <SelectionBar
        count={alerts.length}
        onCancel={() => onChangeSelection(null)}
        actions={[buildAction('Resolve', 'resolved'), buildAction('Acknowledge', 'acknowledged')]}
      />
    </>
  );
}
