import type { DeliveryChannel } from '@handrail/contract';
import type { Services } from '../../../core/services';
import type { Channel } from './Channel';
import { createEmailChannel } from './emailChannel';
import { createNtfyChannel } from './ntfyChannel';

export interface DeliveryServices extends Services {
  channels: Record<DeliveryChannel, Channel>;
}

export function createChannels(services: Services): DeliveryServices['channels'] {
  return { email: createEmailChannel(services), ntfy: createNtfyChannel(services) };
}
