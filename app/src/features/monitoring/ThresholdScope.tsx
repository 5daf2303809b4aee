import type { ThresholdSettings } from '@handrail/contract';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { useStoreQuery } from '../../workspace/queries/useStoreQuery';
import { useConfirmedWrite } from '../../workspace/queries/useConfirmedWrite';
import { useHasPermission } from '../../workspace/useProfile';

const customerTexts = {
  custom: 'This customer has its own thresholds.',
  inherited: "This customer follows the workspace's thresholds. Save a change to give it its own.",
  reset: "Use the workspace's",
};
const workspaceTexts = {
  custom: 'These apply to every customer without its own.',
  inherited: 'These defaults apply to every customer without its own.',
  reset: 'Restore the defaults',
};

interface ThresholdScopeProps {
  customerId: string | undefined;
  isCustom: boolean;
  onReset?: (settings: ThresholdSettings) => void;
}

/** Says whose thresholds these are, and offers to restore the inherited ones. */
export function ThresholdScope({ customerId, isCustom, onReset }: ThresholdScopeProps): ReactElement {
  const canReset = useHasPermission('threshold.update') && isCustom;
  const customers = useStoreQuery(['customer', customerId], (store) =>
    store.getRecords('customer', customerId ? [customerId] : []),
  );
  const reset = useConfirmedWrite(
    'updateThresholds',
    { customerId, thresholds: null },
    { onSuccess: onReset },
  );
  const texts = customerId ? customerTexts : workspaceTexts;
  const resetButton = { label: texts.reset, variant: 'surface', ...reset.triggerProps } as const;

  return (
    <Stack padding="lg">
      <Notice
        title={customerId ? customers.data?.[0]?.name : 'Whole workspace'}
        text={isCustom ? texts.custom : texts.inherited}
        actions={canReset ? [resetButton] : []}
      />
      <ConfirmSheet
        {...reset.sheetProps}
        title={`${texts.reset}?`}
        message="The thresholds set here will be removed."
      />
    </Stack>
  );
}
