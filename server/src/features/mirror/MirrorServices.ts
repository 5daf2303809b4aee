import type { Services } from '../../core/services';

export type MirrorServices = Pick<Services, 'database' | 'fleet' | 'clock'>;
