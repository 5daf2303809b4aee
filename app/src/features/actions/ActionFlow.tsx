import { maxBatchSize, type JobDetail } from '@handrail/contract';
import { useRef, useState, type ReactElement } from 'react';
import type { ActionRequest } from '../../navigation/actionLauncher';
import { useAppNavigation } from '../../navigation/routes';
import { createOpenAction } from '../../navigation/targets';
import { QueryStatus } from '../../records/QueryView';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet, SheetSequence } from '../../ui/Sheet';
import { useRecord } from '../../workspace/queries/useRecord';
import { useStoreQuery } from '../../workspace/queries/useStoreQuery';
import { getRequestPath } from '../../workspace/requests';
import { useWorkspace } from '../../workspace/Workspace';
import { ActionSteps } from './ActionSteps';
import { ConfirmBatchSheet } from './ConfirmBatchSheet';
import { ConfirmJobSheet } from './ConfirmJobSheet';
import type { ChosenAction } from './steps';

interface ActionFlowProps {
  request: ActionRequest;
  onEnd: () => void;
}

/** One use of the launcher, from its first sheet to the screen of the job or bulk run. */
export function ActionFlow({ request, onEnd }: ActionFlowProps): ReactElement {
  const { deviceIds } = request;
  const navigation = useAppNavigation();
  const { queryClient } = useWorkspace();
  const firstDevice = useRecord('device', deviceIds[0] ?? '');
  const storedDevices = useStoreQuery(['device', deviceIds], (store) =>
    store.getRecords('device', deviceIds),
  );
  const [visible, setVisible] = useState(true);
  const closing = useRef<{ hasClosed: boolean; openResult?: () => void }>({ hasClosed: false });
  const sheet = { visible, onClose: () => setVisible(false) };

  function handleStarted(action: ChosenAction, openResult: () => void): void {
    action.onStarted?.();
    request.onStarted?.();
    setVisible(false);
    // A person who closed the sheet while the request was in flight must still see that it ran.
    if (closing.current.hasClosed) openResult();
    else closing.current.openResult = openResult;
  }

  function handleClosed(): void {
    closing.current.hasClosed = true;
    closing.current.openResult?.();
    onEnd();
  }

  function openJob(job: JobDetail): void {
    // The Job screen then starts from this answer instead of fetching it again.
    queryClient.setQueryData(['server', getRequestPath('getJob', { id: job.id })], job);
    navigation.dispatch(createOpenAction({ targetType: 'job', targetId: job.id }));
  }

  function openBatch(id: string): void {
    navigation.dispatch(createOpenAction({ targetType: 'batch', targetId: id }));
  }

  const device = firstDevice.data;
  const isOverLimit = deviceIds.length > maxBatchSize;
  return (
    <SheetSequence {...sheet} title="Actions" onClosed={handleClosed}>
      {device && !isOverLimit ? (
        <ActionSteps
          sheet={sheet}
          request={request}
          platforms={[device, ...(storedDevices.data ?? [])].map(({ platform }) => platform)}
          renderConfirmation={(action) =>
            deviceIds.length > 1 ? (
              <ConfirmBatchSheet
                sheet={sheet}
                action={action}
                deviceIds={deviceIds}
                onStarted={({ id }) => handleStarted(action, () => openBatch(id))}
              />
            ) : (
              <ConfirmJobSheet
                sheet={sheet}
                action={action}
                device={device}
                onStarted={(job) => handleStarted(action, () => openJob(job))}
              />
            )
          }
        />
      ) : (
        <Sheet {...sheet} title="Actions">
          {isOverLimit ? (
            <EmptyState compact title={`Select at most ${maxBatchSize} devices for one run`} />
          ) : (
            <QueryStatus query={firstDevice} compact />
          )}
        </Sheet>
      )}
    </SheetSequence>
  );
}
