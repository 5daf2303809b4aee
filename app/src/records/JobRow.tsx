import type { Job } from '@handrail/contract';
import Terminal from 'lucide-react-native/icons/square-terminal';
import { memo, type ReactElement } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { Row, type RowProps } from '../ui/Row';
import { jobStatusLabels } from './labels';
import { StatusAndTime } from './StatusAndTime';

export const JobRow = memo(function JobRow({
  job,
  ...rowProps
}: { job: Job } & Partial<RowProps>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row
      icon={Terminal}
      title={job.label}
      subtitle={`${job.deviceName} · ${job.customerName}`}
      trailing={<StatusAndTime status={jobStatusLabels[job.status]} timestamp={job.createdAt} />}
      onPress={() => navigation.navigate('Job', { id: job.id })}
      {...rowProps}
    />
  );
});
