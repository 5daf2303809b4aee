import type { DeliveryChannel } from '@handrail/contract';

export const channelLabels: Record<DeliveryChannel | 'unknown', string> = {
  email: 'E-mail',
  ntfy: 'ntfy',
  unknown: 'Other',
};
