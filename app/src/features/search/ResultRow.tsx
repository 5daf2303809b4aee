import type { ReactElement } from 'react';
import { AlertRow } from '../../records/AlertRow';
import { CustomerRow } from '../../records/CustomerRow';
import { DeviceRow } from '../../records/DeviceRow';
import { JobRow } from '../../records/JobRow';
import { NotificationRow } from '../../records/NotificationRow';
import { TicketRow } from '../../records/TicketRow';
import type { KindedRecord } from '../../workspace/store/RecordStore';
import { describeDeviceMatch } from './describeDeviceMatch';
import type { ResultGroup } from './resultGroups';

interface ResultRowProps {
  kind: ResultGroup['kind'];
  record: ResultGroup['records'][number];
  query: string;
}

export function ResultRow({ query, ...entry }: ResultRowProps): ReactElement {
  const { kind, record } = entry as KindedRecord;
  switch (kind) {
    case 'device':
      return <DeviceRow device={record} {...describeDeviceMatch(record, query)} />;
    case 'customer':
      return <CustomerRow customer={record} />;
    case 'alert':
      return <AlertRow alert={record} />;
    case 'ticket':
      return <TicketRow ticket={record} />;
    case 'job':
      return <JobRow job={record} />;
    case 'notification':
      return <NotificationRow notification={record} />;
  }
}
