import { hasThresholds, metrics, type Device, type DeviceHealthReport } from '@handrail/contract';
import type { ReactElement, ReactNode } from 'react';
import { useCurrentTime } from '../../records/currentTime';
import { QueryStatus } from '../../records/QueryView';
import { useDateFormatter } from '../../ui/dateFormatter';
import { formatDuration } from '../../ui/format';
import { Meter } from '../../ui/Meter';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { useResponse } from '../../workspace/queries/useResponse';
import { ReadingCharts } from './ReadingCharts';
import { ReadingMeter } from './ReadingMeter';
import { VolumesSection } from './VolumesSection';

const pollIntervalMs = 15_000;

function describeAge(
  { sampledAt, isCurrent, device }: DeviceHealthReport,
  formatAge: (iso: string) => string,
): string {
  if (!sampledAt) return "This device hasn't given a reading yet.";
  const age = `Measured ${formatAge(sampledAt)}.`;
  return isCurrent || device.status === 'offline' ? age : `${age} The device isn't answering now.`;
}

/** `children` go between the current readings and the charts. */
export function DeviceHealth({ device, children }: { device: Device; children: ReactNode }): ReactElement {
  const { formatRelativeTime } = useDateFormatter();
  const nowMs = useCurrentTime();
  const query = useResponse(
    'getDeviceHealth',
    { id: device.id },
    { getPollIntervalMs: () => pollIntervalMs },
  );
  const health = query.data;
  const { cpuPct, ramPct, diskFreePct } = health?.device ?? device;
  const { thresholds, uptimeSeconds = null } = health ?? {};

  return (
    <>
      <Section
        title="Readings"
        footer={health && describeAge(health, (iso) => formatRelativeTime(iso, nowMs))}
      >
        {query.error && <QueryStatus query={{ ...query, data: device }} compact />}
        <ReadingMeter label="CPU" metric="cpu" percent={cpuPct} thresholds={thresholds} />
        {hasThresholds('ram', device.platform) ? (
          <ReadingMeter label="RAM" metric="ram" percent={ramPct} thresholds={thresholds} />
        ) : (
          <Meter label="RAM" percent={ramPct} detail="Includes the file cache, so a high figure is normal." />
        )}
        <ReadingMeter label="Disk" metric="disk" percent={diskFreePct} thresholds={thresholds} />
      </Section>
      {children}
      <ReadingCharts deviceId={device.id} platform={device.platform} metrics={metrics} initialRange="24h" />
      {health && <VolumesSection volumes={health.volumes} thresholds={health.thresholds} />}
      <Section title="System">
        {device.status !== 'offline' && (
          <ValueRow
            label="Uptime"
            value={uptimeSeconds === null ? 'Unknown' : formatDuration(uptimeSeconds * 1000)}
          />
        )}
        <ValueRow label="IP address" value={device.ipAddress ?? 'Unknown'} />
        <ValueRow label="Signed-in user" value={device.signedInUser ?? 'Nobody'} />
      </Section>
    </>
  );
}
