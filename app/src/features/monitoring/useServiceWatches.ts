import type { ServiceItem } from '@handrail/contract';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { usePorts } from '../../ports/PortsContext';
import type { SheetOption } from '../../ui/OptionSheet';
import { useResponse } from '../../workspace/queries/useResponse';
import { useWrite } from '../../workspace/queries/useWrite';
import { useHasPermission } from '../../workspace/useProfile';

interface ServiceWatches {
  isWatched: (service: ServiceItem) => boolean;
  /** "Watch this service" or "Stop watching", for the service's menu. Empty without the permission. */
  listOptions: (service: ServiceItem) => SheetOption[];
}

const watchOption = { label: 'Watch this service', icon: Eye };
const unwatchOption = { label: 'Stop watching', icon: EyeOff };

export function useServiceWatches(deviceId: string): ServiceWatches {
  const { toasts } = usePorts();
  const canWatch = useHasPermission('device.watch');
  const { data } = useResponse('getDeviceMonitoring', { id: deviceId });
  const update = useWrite('updateServiceWatch', {
    onSuccess: (_settings, input) =>
      toasts.showSuccess(input.isWatched ? "You'll get an alert when it stops" : 'Stopped watching'),
  });

  function isWatched(service: ServiceItem): boolean {
    return data?.watchedServices.some(({ name }) => name === service.name) ?? false;
  }

  function listOptions(service: ServiceItem): SheetOption[] {
    if (!canWatch) return [];
    const { name: serviceName, displayName } = service;
    const shouldWatch = !isWatched(service);
    return [
      {
        ...(shouldWatch ? watchOption : unwatchOption),
        disabled: update.isDisabled,
        onSelect: () => update.submit({ id: deviceId, serviceName, displayName, isWatched: shouldWatch }),
      },
    ];
  }

  return { isWatched, listOptions };
}
