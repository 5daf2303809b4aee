import { computeFreePercent, metrics, type Device, type DeviceHealthReport } from '@handrail/contract';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../records/currentTime';
import { QueryStatus } from '../../records/QueryView';
import { useDateFormatter } from '../../ui/dateFormatter';
import { formatBytes, formatDuration } from '../../ui/format';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { useResponse } from '../../workspace/queries/useResponse';
import { ReadingCharts } from './ReadingCharts';
import { ReadingMeter } from './ReadingMeter';

const pollIntervalMs = 15_000;

function describeAge(
  { sampledAt, isCurrent, device }: DeviceHealthReport,
  formatAge: (iso: string) => string,
): string {
  if (!sampledAt) return "This device hasn't given a reading yet.";
  const age = `Measured ${formatAge(sampledAt)}.`;
  return isCurrent || device.status === 'offline' ? age : `${age} The device isn't answering now.`;
}

export function DeviceHealth({ device }: { device: Device }): ReactElement {
  const { formatRelativeTime } = useDateFormatter();
  const nowMs = useCurrentTime();
  const query = useResponse(
    'getDeviceHealth',
    { id: device.id },
    { getPollIntervalMs: () => pollIntervalMs },
  );
  const health = query.data;
  const { cpuPct, ramPct, diskFreePct } = health?.device ?? device;
  const { thresholds, volumes = [], uptimeSeconds = null } = health ?? {};

  return (
    <>
      <Section
        title="Readings"
        footer={health && describeAge(health, (iso) => formatRelativeTime(iso, nowMs))}
      >
        {query.error && <QueryStatus query={{ ...query, data: device }} compact />}
        <ReadingMeter label="CPU" metric="cpu" percent={cpuPct} thresholds={thresholds} />
        <ReadingMeter label="RAM" metric="ram" percent={ramPct} thresholds={thresholds} />
        <ReadingMeter label="Disk" metric="disk" percent={diskFreePct} thresholds={thresholds} />
      </Section>
      <ReadingCharts deviceId={device.id} metrics={metrics} initialRange="24h" />
      {volumes.length > 0 && (
        <Section title="Volumes">
          {volumes.map((volume, index) => (
            <ReadingMeter
              key={index}
              label={volume.name}
              metric="disk"
              percent={computeFreePercent(volume)}
              thresholds={thresholds}
              detail={`${formatBytes(volume.freeBytes)} free of ${formatBytes(volume.totalBytes)}`}
            />
          ))}
        </Section>
      )}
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
