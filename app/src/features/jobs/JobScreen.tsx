import { isJobActive, outputRetentionDays, type JobDetail } from '@handrail/contract';
import type { ReactElement } from 'react';
import { useActionLauncher } from '../../navigation/actionLauncher';
import { HeaderActions } from '../../navigation/HeaderActions';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { QueryStatus } from '../../records/QueryView';
import { useJobPolling } from '../../records/useJobPolling';
import { Button, type ButtonProps } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Screen } from '../../ui/Screen';
import { Separator } from '../../ui/Separator';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useBottomInset } from '../../ui/useBottomInset';
import { useConfirmedWrite } from '../../workspace/queries/useConfirmedWrite';
import { useHasPermission } from '../../workspace/useProfile';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';
import { CopyOutputButton } from './CopyOutputButton';
import { JobStatusBar } from './JobStatusBar';
import { JobSummary } from './JobSummary';
import { OutputList } from './OutputList';
import { isOutputPartial, useJobDetail } from './useJobDetail';

export function JobScreen({ route }: ScreenProps<'Job'>): ReactElement {
  const { id } = route.params;
  const pollIntervalMs = useJobPolling();
  const query = useJobDetail(id, pollIntervalMs);
  const { data: job, detail } = query;
  const bottomInset = useBottomInset();
  const isOnline = useIsOnline();
  const cancel = useConfirmedWrite('cancelJob', { id });
  const buttons = useJobButtons(detail, { label: 'Cancel job', ...cancel.triggerProps });

  if (!job) {
    return (
      <Screen>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const output = detail ? detail.output + detail.currentLine : '';
  const footer = buttons.length > 0 && (
    <Stack direction="row" gap="sm" wrap>
      {buttons.map((button) => (
        <Button key={button.label} variant="secondary" grow disabled={!isOnline} {...button} />
      ))}
    </Stack>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <HeaderActions>{output ? <CopyOutputButton output={output} /> : null}</HeaderActions>
      <JobStatusBar job={job} isPolling={pollIntervalMs !== false} />
      {detail && <QueryStatus query={query} />}
      <OutputList
        output={output}
        bottomInset={footer ? 0 : bottomInset}
        header={
          <>
            <JobSummary job={job} detail={detail} />
            <Stack padding="lg">
              <Text variant="label" heading>
                Output
              </Text>
              {detail && isOutputPartial(detail) && (
                <Text variant="caption">Only its end is stored on this phone.</Text>
              )}
            </Stack>
            <Separator />
            <Stack surface padding="xs" />
          </>
        }
        footer={
          <Stack surface>
            {!detail && <QueryStatus query={{ ...query, data: undefined }} compact />}
            <Stack paddingHorizontal="lg" paddingVertical="xs">
              {detail && !output ? <Text variant="secondary">{explainEmptyOutput(detail)}</Text> : null}
            </Stack>
            <Stack padding="xs" />
            <Separator />
          </Stack>
        }
      />
      <ConfirmSheet
        {...cancel.sheetProps}
        title="Cancel this job?"
        message="What it has already done on the device is not undone."
        confirmLabel="Stop it"
        cancelLabel="Keep running"
        destructive
      />
    </Screen>
  );
}

function useJobButtons(job: JobDetail | undefined, cancelButton: ButtonProps): ButtonProps[] {
  const { navigate } = useAppNavigation();
  const launchAction = useActionLauncher();
  const canUpdateTickets = useHasPermission('ticket.update');
  if (!job) return [];

  const { id, deviceId, actionKey, parameters } = job;
  if (isJobActive(job)) return job.canCancel ? [cancelButton] : [];
  const buttons: ButtonProps[] = [];
  if (job.canRunAgain) {
    buttons.push({
      label: 'Run again',
      onPress: () => launchAction({ deviceIds: [deviceId], actionKey, parameters }),
    });
  }
  if (canUpdateTickets && job.outputState === 'available') {
    buttons.push({ label: 'Add to ticket', onPress: () => navigate('AddToTicket', { jobId: id }) });
  }
  return buttons;
}

function explainEmptyOutput(job: JobDetail): string {
  if (job.outputState === 'restricted')
    return 'Only people who may run this on the device can read its output.';
  if (job.outputState === 'expired') return `Output is kept for ${outputRetentionDays} days.`;
  return isJobActive(job) ? 'No output yet' : 'No output';
}
