import { isJobActive, type Job } from '@handrail/contract';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { jobStatusLabels } from '../../records/labels';
import { PollingStoppedNotice } from '../../records/PollingStoppedNotice';
import { formatDuration } from '../../ui/format';
import { Separator } from '../../ui/Separator';
import { Stack } from '../../ui/Stack';
import { StatusLabel } from '../../ui/StatusLabel';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';

/** Stays in view above the scrolling output. */
export function JobStatusBar({ job, isPolling }: { job: Job; isPolling: boolean }): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { exitCode, startedAt, finishedAt, statusDetail } = job;
  return (
    <>
      <Stack surface gap="xs" paddingHorizontal="lg" paddingVertical="md">
        <Text variant="title" heading numberOfLines={2}>
          {job.label}
        </Text>
        <Stack direction="row" gap="md" wrap>
          <StatusLabel {...jobStatusLabels[job.status]} />
          {isJobActive(job) && isPolling && isOnline && (
            <ActivityIndicator aria-hidden color={colors.muted} />
          )}
          {exitCode !== null && <Text variant="secondary">Exit code {exitCode}</Text>}
          {startedAt && finishedAt ? (
            <Text variant="secondary">
              Took {formatDuration(Math.max(1000, Date.parse(finishedAt) - Date.parse(startedAt)))}
            </Text>
          ) : null}
        </Stack>
        {statusDetail ? (
          <Text variant="secondary" aria-live="polite">
            {statusDetail}
          </Text>
        ) : null}
        {isJobActive(job) && !isPolling && isOnline && <PollingStoppedNotice />}
      </Stack>
      <Separator />
    </>
  );
}
