import { ApiError, type Customer } from '@handrail/contract';
import Folder from 'lucide-react-native/icons/folder';
import { useState, type ReactElement } from 'react';
import { CustomerPickerSheet } from '../../records/CustomerPickerSheet';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { useWrite } from '../../workspace/queries/useWrite';

interface DeviceGroupRowProps {
  group: { id: string; name: string };
  customerId: string;
  isOnlyGroup: boolean;
  disabled: boolean;
}

export function DeviceGroupRow({
  group,
  customerId,
  isOnlyGroup,
  disabled,
}: DeviceGroupRowProps): ReactElement {
  const [step, setStep] = useState<'pick' | 'confirm'>();
  const [target, setTarget] = useState<Customer>();
  const [accessChanges, setAccessChanges] = useState<string>();
  const closeSheet = (): void => setStep(undefined);
  const move = useWrite('moveDeviceGroup', {
    successMessage: 'Device group moved',
    showsErrorInline: true,
    onSuccess: closeSheet,
    onError(error) {
      if (error instanceof ApiError && error.code === 'accessWouldChange') setAccessChanges(error.message);
    },
  });

  function selectTarget(customer: Customer): void {
    move.clearError();
    setAccessChanges(undefined);
    setTarget(customer);
    setStep('confirm');
  }

  const movedRecords = isOnlyGroup
    ? "all of this customer's tickets, contacts and mail domains"
    : 'their tickets';
  return (
    <>
      <Row
        chevron
        icon={Folder}
        title={group.name}
        trailing="Move"
        disabled={disabled || move.isDisabled}
        onPress={() => setStep('pick')}
      />
      <CustomerPickerSheet
        title={`Move ${group.name} to`}
        visible={step === 'pick'}
        onClose={closeSheet}
        selectedId={customerId}
        onSelect={selectTarget}
      />
      {target && (
        <ConfirmSheet
          title={`Move to ${target.name}?`}
          message={`The devices in ${group.name} move, with ${movedRecords}. The alert thresholds of ${target.name} then apply.`}
          visible={step === 'confirm'}
          onClose={closeSheet}
          confirmLabel={accessChanges ? 'Move anyway' : 'Move'}
          loading={move.isPending}
          disabled={move.isDisabled}
          error={move.errorMessage === accessChanges ? undefined : move.errorMessage}
          onConfirm={() =>
            move.submit({
              id: group.id,
              customerId: target.id,
              acceptsAccessChanges: accessChanges !== undefined,
            })
          }
        >
          {accessChanges && (
            <Stack paddingHorizontal="lg" paddingVertical="sm">
              <Notice tone="warning" title="This changes who sees what" text={accessChanges} />
            </Stack>
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
