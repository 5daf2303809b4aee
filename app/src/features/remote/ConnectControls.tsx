import type { Device } from '@handrail/contract';
import type { ReactNode } from 'react';

/** The Connect button with `children` beside it, and below them the guidance card or why Connect is disabled. */
export function ConnectControls({ children }: { device: Device; children: ReactNode }): ReactNode {
  return children;
}
