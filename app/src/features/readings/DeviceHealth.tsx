import type { Device } from '@handrail/contract';

export function DeviceHealth(_props: { device: Device }): null {
  return null;
}
