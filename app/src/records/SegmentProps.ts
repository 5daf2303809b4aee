import type { Device } from '@handrail/contract';
import type { ReactNode } from 'react';

/** The props of one segment of the Device screen. */
export interface SegmentProps {
  device: Device;
  /** Scrolls with the segment's content, which leaves a small phone room for it. */
  header: ReactNode;
}
