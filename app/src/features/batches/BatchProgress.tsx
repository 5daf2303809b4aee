import { isJobActive, type Batch, type JobStatus } from '@handrail/contract';
import type { ReactElement } from 'react';
import { jobStatusLabels } from '../../records/labels';
import { useDateFormatter } from '../../ui/dateFormatter';
import { FilterChips } from '../../ui/FilterChips';
import { Stack } from '../../ui/Stack';
import { StackedBar } from '../../ui/StackedBar';
import { Text } from '../../ui/Text';

/** The finished statuses come first, so that the bar fills from its start. */
const segmentOrder = ['failed', 'succeeded', 'cancelled', 'running', 'queued'] as const;

interface BatchProgressProps {
  batch: Batch;
  statusFilter: JobStatus | undefined;
  onFilterChange: (status: JobStatus | undefined) => void;
}

export function BatchProgress({ batch, statusFilter, onFilterChange }: BatchProgressProps): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const { jobs } = batch;
  const segments = segmentOrder.map((status) => ({
    ...jobStatusLabels[status],
    status,
    count: jobs.filter((job) => job.status === status).length,
  }));
  const options = segments
    .filter(({ status, count }) => count > 0 || status === statusFilter)
    .map(({ status, count }) => ({ value: status, label: `${count} ${status}` }));

  return (
    <Stack surface paddingVertical="sm">
      <Stack gap="md" paddingHorizontal="lg" paddingVertical="sm">
        <Stack gap="xs">
          <Text variant="title" heading>
            {batch.label}
          </Text>
          <Text variant="secondary">
            {batch.authorName} · {formatDateTime(batch.createdAt)}
          </Text>
        </Stack>
        <Text variant="headline" tabular aria-live="polite">
          {jobs.filter((job) => !isJobActive(job)).length} of {jobs.length} finished
        </Text>
        <StackedBar label="Progress" segments={segments} />
      </Stack>
      <FilterChips
        label="Status"
        options={[{ value: undefined, label: 'All' }, ...options]}
        value={statusFilter}
        onChange={onFilterChange}
      />
    </Stack>
  );
}
