import type { JobStatus } from '@handrail/contract';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { useState, type ReactElement } from 'react';
import { JobRow } from '../../records/JobRow';
import { jobStatusLabels, listOptions } from '../../records/labels';
import { RecordList } from '../../records/RecordList';
import { FilterChips } from '../../ui/FilterChips';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { useRecords } from '../../workspace/queries/useRecords';

/** A phone shows only the first few without scrolling. */
const statusOrder: JobStatus[] = ['failed', 'running', 'queued', 'succeeded', 'cancelled'];
const statusOptions = [{ value: undefined, label: 'All' }, ...listOptions(statusOrder, jobStatusLabels)];

export function JobsScreen(): ReactElement {
  const [status, setStatus] = useState<JobStatus>();
  return (
    <Screen scroll={false}>
      <Stack surface paddingVertical="xs">
        <FilterChips label="Status" options={statusOptions} value={status} onChange={setStatus} />
      </Stack>
      <RecordList
        query={useRecords('job', { status: status && [status] })}
        empty={{
          icon: SquareTerminal,
          title: status ? `No ${status} jobs` : 'No jobs yet',
          text: status ? 'Choose All to see the others.' : 'Open a device and tap Actions to run one.',
        }}
        renderRow={(job) => <JobRow job={job} />}
      />
    </Screen>
  );
}
