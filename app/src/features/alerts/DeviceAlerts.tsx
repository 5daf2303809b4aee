import { liveAlertStates } from '@handrail/contract';
import type { ReactElement } from 'react';
import { AlertRow } from '../../records/AlertRow';
import { severityLabels } from '../../records/labels';
import { QueryStatus } from '../../records/QueryView';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { useRecords } from '../../workspace/queries/useRecords';

export function DeviceAlerts({ deviceId }: { deviceId: string }): ReactElement {
  const query = useRecords('alert', { deviceId, state: liveAlertStates });
  return (
    <Section title="Open alerts">
      {!query.data && <QueryStatus query={query} compact />}
      {query.data?.length === 0 && <EmptyState compact title="No open alerts" />}
      {query.data?.map((alert) => (
        <AlertRow key={alert.id} alert={alert} subtitle={severityLabels[alert.severity].label} />
      ))}
    </Section>
  );
}
