import type { ServiceItem } from '@handrail/contract';
import type { SheetOption } from '../../ui/OptionSheet';

interface ServiceWatches {
  isWatched: (service: ServiceItem) => boolean;
  /** "Watch this service" or "Stop watching", for the service's menu. Empty without the permission. */
  listOptions: (service: ServiceItem) => SheetOption[];
}

export function useServiceWatches(_deviceId: string): ServiceWatches {
  return { isWatched: () => false, listOptions: () => [] };
}
