import type { Device } from '@handrail/contract';

export function DeviceMonitoring(_props: { device: Device }): null {
  return null;
}
