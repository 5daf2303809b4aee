import { alertStates, canChangeAlertState, type Alert, type AlertState } from '@handrail/contract';
import { useState, type ReactElement } from 'react';
import { listQuietOptions } from '../../records/quietOptions';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { OptionSheet } from '../../ui/OptionSheet';
import { Stack } from '../../ui/Stack';
import { useWrite } from '../../workspace/queries/useWrite';

const labelsByNextState: Record<AlertState, string> = {
  open: 'Reopen',
  acknowledged: 'Acknowledge',
  resolved: 'Resolve',
};

export function AlertControls({ alert }: { alert: Alert }): ReactElement {
  const { id, version } = alert;
  const [isSnoozeVisible, setIsSnoozeVisible] = useState(false);
  const update = useWrite('updateAlert', { showsErrorInline: true });
  const snooze = useWrite('snoozeAlert');
  const nextStates = alertStates.filter((state) => canChangeAlertState(alert.state, state));

  return (
    <>
      {update.errorMessage && <Notice tone="critical" text={update.errorMessage} />}
      <Stack direction="row" gap="sm" wrap>
        {nextStates.map((state) => (
          <Button
            key={state}
            grow
            variant={state === 'open' ? 'secondary' : 'primary'}
            label={labelsByNextState[state]}
            loading={update.isPending}
            disabled={update.isDisabled}
            onPress={() => update.submit({ id, version, state })}
          />
        ))}
        {alert.state === 'open' && (
          <Button
            grow
            variant="secondary"
            label="Snooze"
            loading={snooze.isPending}
            disabled={snooze.isDisabled}
            onPress={() => setIsSnoozeVisible(true)}
          />
        )}
      </Stack>
      <OptionSheet
        title="Snooze for"
        visible={isSnoozeVisible}
        onClose={() => setIsSnoozeVisible(false)}
        options={listQuietOptions(
          (minutes) => snooze.submit({ id, version, minutes }),
          alert.snoozedUntil ? 'End snooze' : undefined,
        )}
      />
    </>
  );
}
