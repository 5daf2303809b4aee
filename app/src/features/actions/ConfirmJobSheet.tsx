import { actionDefinitions, type Device, type JobDetail } from '@handrail/contract';
import type { ReactElement } from 'react';
import { ValueRow } from '../../ui/ValueRow';
import { useWrite } from '../../workspace/queries/useWrite';
import { ConfirmActionSheet } from './ConfirmActionSheet';
import type { ChosenAction, SheetState } from './steps';

interface ConfirmJobSheetProps {
  sheet: SheetState;
  action: ChosenAction;
  device: Device;
  onStarted: (job: JobDetail) => void;
}

export function ConfirmJobSheet({ sheet, action, device, onStarted }: ConfirmJobSheetProps): ReactElement {
  const write = useWrite('runAction', { showsErrorInline: true, onSuccess: onStarted });
  return (
    <ConfirmActionSheet
      sheet={sheet}
      action={action}
      write={write}
      requiresOwner={actionDefinitions[action.input.actionKey].right === 'runCommands'}
      onConfirm={() => write.submit({ id: device.id, ...action.input })}
    >
      <ValueRow label="Device" value={device.name} />
      <ValueRow label="Customer" value={device.customerName} />
      {device.status !== 'offline' && <ValueRow label="Signed in" value={device.signedInUser ?? 'Nobody'} />}
    </ConfirmActionSheet>
  );
}
