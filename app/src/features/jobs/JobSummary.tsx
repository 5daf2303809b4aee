import { actionInputSchema, type Job, type JobDetail } from '@handrail/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Monitor from 'lucide-react-native/icons/monitor';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useDateFormatter } from '../../ui/dateFormatter';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';

export function JobSummary({ job, detail }: { job: Job; detail?: JobDetail }): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const { navigate } = useAppNavigation();
  const { batchId } = job;
  const facts = [
    { label: 'Run by', value: job.authorName },
    { label: 'Created', value: formatDateTime(job.createdAt) },
    { label: 'Started', value: job.startedAt && formatDateTime(job.startedAt) },
    { label: 'Finished', value: job.finishedAt && formatDateTime(job.finishedAt) },
  ].filter(({ value }) => value);

  return (
    <Section>
      <Row
        chevron
        icon={Monitor}
        title={job.deviceName}
        subtitle={job.customerName}
        onPress={() => navigate('Device', { id: job.deviceId })}
      />
      {batchId ? (
        <ValueRow
          label="Part of"
          value="Bulk run"
          icon={ChevronRight}
          onPress={() => navigate('Batch', { id: batchId })}
        />
      ) : null}
      <Stack gap="xs" paddingHorizontal="lg" paddingVertical="md">
        {facts.map(({ label, value }) => (
          <Stack key={label} direction="row" justify="space-between" wrap>
            <Text variant="secondary">{label}</Text>
            <Text variant="secondary" tabular>
              {value}
            </Text>
          </Stack>
        ))}
      </Stack>
      {detail?.source ? <SourceRow job={detail} /> : null}
    </Section>
  );
}

/** Opens the script or command as it was confirmed, with its values. */
function SourceRow({ job }: { job: JobDetail }): ReactElement {
  const [visible, setVisible] = useState(false);
  const isCommand = job.actionKey === 'runCommand';
  const title = isCommand ? 'Command' : 'Script and values';
  const variables = actionInputSchema.safeParse(job).data?.parameters.variables ?? {};
  return (
    <>
      <Row
        chevron
        title={title}
        subtitle={
          isCommand && (
            <Text mono tone="neutral" numberOfLines={2}>
              {job.source}
            </Text>
          )
        }
        onPress={() => setVisible(true)}
      />
      <Sheet visible={visible} title={title} onClose={() => setVisible(false)}>
        {Object.entries(variables).map(([name, value]) => (
          <ValueRow key={name} label={name} value={value} mono />
        ))}
        <Stack paddingHorizontal="lg" paddingVertical="sm">
          <Text mono selectable>
            {job.source}
          </Text>
        </Stack>
      </Sheet>
    </>
  );
}
