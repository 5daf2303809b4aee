import type { SkippedDevice } from '@handrail/contract';
import { useState, type ReactElement } from 'react';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const collapsedCount = 20;

interface SkippedDevicesProps {
  title: string;
  devices: readonly SkippedDevice[];
}

/** The devices that a bulk run leaves out, each with the reason. */
export function SkippedDevices({ title, devices }: SkippedDevicesProps): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(collapsedCount);
  if (devices.length === 0) return null;
  const showAll = { label: 'Show all', onPress: () => setVisibleCount(devices.length) };
  return (
    <Section title={title} action={devices.length > visibleCount ? showAll : undefined}>
      {devices.slice(0, visibleCount).map(({ deviceId, deviceName, customerName, reason }) => (
        <Row key={deviceId} title={`${deviceName} · ${customerName}`} subtitle={reason} />
      ))}
    </Section>
  );
}
