import type { SoftwareItem } from '@handrail/contract';
import type { ReactElement } from 'react';
import type { SegmentProps } from '../../records/SegmentProps';
import { useDateFormatter } from '../../ui/dateFormatter';
import { Row } from '../../ui/Row';
import { useResponse } from '../../workspace/queries/useResponse';
import { SnapshotList } from './SnapshotList';

function getFilterText({ name, version, publisher }: SoftwareItem): string {
  return [name, version, publisher].join(' ');
}

function SoftwareRow({ name, version, publisher, installedAt }: SoftwareItem): ReactElement {
  const { formatDate } = useDateFormatter();
  return (
    <Row
      title={name}
      subtitle={[version, publisher].filter(Boolean).join(' · ') || undefined}
      trailing={installedAt ? formatDate(installedAt) : undefined}
    />
  );
}

export function SoftwareList({ device, header }: SegmentProps): ReactElement {
  const query = useResponse('listSoftware', { id: device.id });
  return (
    <SnapshotList
      query={query}
      itemsName="software"
      getFilterText={getFilterText}
      header={header}
      renderRow={(item) => <SoftwareRow {...item} />}
    />
  );
}
