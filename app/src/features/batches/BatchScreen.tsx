import { isJobActive, type Job, type JobStatus } from '@handrail/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { JobRow } from '../../records/JobRow';
import { PollingStoppedNotice } from '../../records/PollingStoppedNotice';
import { RecordList } from '../../records/RecordList';
import { SkippedDevices } from '../../records/SkippedDevices';
import { useJobPolling } from '../../records/useJobPolling';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { mapQuery } from '../../workspace/queries/Query';
import { useResponse } from '../../workspace/queries/useResponse';
import { useConfirmedWrite } from '../../workspace/queries/useConfirmedWrite';
import { BatchProgress } from './BatchProgress';

function describeJob({ customerName, statusDetail, exitCode }: Job): string {
  const reason = statusDetail ?? (exitCode ? `Exit code ${exitCode}` : null);
  return reason ? `${customerName}\n${reason}` : customerName;
}

export function BatchScreen({ route }: ScreenProps<'Batch'>): ReactElement {
  const { id } = route.params;
  const pollIntervalMs = useJobPolling();
  const query = useResponse(
    'getBatch',
    { id },
    { getPollIntervalMs: (latest) => (latest?.jobs.some(isJobActive) ? pollIntervalMs : false) },
  );
  const batch = query.data;
  const [status, setStatus] = useState<JobStatus>();
  const cancel = useConfirmedWrite('cancelBatch', { id });

  const cancelButton = batch?.canCancel && (
    <Button label="Cancel the rest" variant="secondary" {...cancel.triggerProps} />
  );
  return (
    <Screen scroll={false} footer={cancelButton}>
      {!pollIntervalMs && batch?.jobs.some(isJobActive) && (
        <Stack surface padding="lg">
          <PollingStoppedNotice />
        </Stack>
      )}
      <RecordList
        query={mapQuery(query, ({ jobs }) => jobs.filter((job) => !status || job.status === status))}
        header={batch && <BatchProgress batch={batch} statusFilter={status} onFilterChange={setStatus} />}
        footer={batch && <SkippedDevices title={`${batch.skipped.length} skipped`} devices={batch.skipped} />}
        empty={{ title: `No ${status} jobs`, compact: true }}
        renderRow={(job) => (
          <JobRow job={job} title={job.deviceName} subtitle={describeJob(job)} maxLines={0} />
        )}
      />
      <ConfirmSheet
        {...cancel.sheetProps}
        title="Cancel the rest?"
        message="Queued jobs won't start, and running ones are stopped. What has already run is not undone."
        confirmLabel="Stop them"
        cancelLabel="Keep running"
        destructive
      />
    </Screen>
  );
}
