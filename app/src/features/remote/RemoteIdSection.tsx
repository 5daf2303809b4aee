import type { Device } from '@handrail/contract';

export function RemoteIdSection(_props: { device: Device }): null {
  return null;
}
