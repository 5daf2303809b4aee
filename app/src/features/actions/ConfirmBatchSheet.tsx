import type { Batch } from '@handrail/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryView } from '../../records/QueryView';
import { SkippedDevices } from '../../records/SkippedDevices';
import { formatCount } from '../../ui/format';
import { Row } from '../../ui/Row';
import { ValueRow } from '../../ui/ValueRow';
import { useWrite } from '../../workspace/queries/useWrite';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';
import { useWorkspace } from '../../workspace/Workspace';
import { ConfirmActionSheet } from './ConfirmActionSheet';
import type { ChosenAction, SheetState } from './steps';

interface ConfirmBatchSheetProps {
  sheet: SheetState;
  action: ChosenAction;
  deviceIds: readonly string[];
  onStarted: (batch: Batch) => void;
}

export function ConfirmBatchSheet({
  sheet,
  action,
  deviceIds,
  onStarted,
}: ConfirmBatchSheetProps): ReactElement {
  const { callEndpoint } = useWorkspace();
  const isOnline = useIsOnline();
  const write = useWrite('createBatch', {
    // After an unanswered run, the preview of the same selection skips the devices that are still busy with it.
    intent: { ...action.input, deviceIds: [...deviceIds].sort() },
    showsErrorInline: true,
    onSuccess: onStarted,
  });
  const previewInput = { ...action.input, deviceIds: [...deviceIds] };
  const preview = useQuery({
    queryKey: ['server', 'previewBatch', previewInput],
    queryFn: () => callEndpoint('previewBatch', previewInput),
    // Fetched once, so that the run, and a retry of it, covers exactly the devices that the person saw.
    enabled: ({ state }) => isOnline && !state.data,
    gcTime: 0,
  });
  const targetIds = preview.data?.deviceIds ?? [];

  return (
    <ConfirmActionSheet
      sheet={sheet}
      action={action}
      write={write}
      requiresOwner
      disabled={targetIds.length === 0}
      onConfirm={() => write.submit({ ...action.input, deviceIds: targetIds })}
    >
      <QueryView query={preview} compact>
        {({ customers, signedInCount, skipped }) => (
          <>
            <ValueRow label="Runs on" value={formatCount(targetIds.length, 'device')} />
            {signedInCount > 0 && (
              <ValueRow label="Someone is signed in to" value={formatCount(signedInCount, 'device')} />
            )}
            {customers.length > 0 && (
              <Row
                title={formatCount(customers.length, 'customer')}
                subtitle={customers.map(({ name, deviceCount }) => `${name} (${deviceCount})`).join(', ')}
                maxLines={0}
              />
            )}
            <SkippedDevices title={`${skipped.length} will be skipped`} devices={skipped} />
          </>
        )}
      </QueryView>
    </ConfirmActionSheet>
  );
}
