import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { Row } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { useWrite } from '../../workspace/queries/useWrite';
import { useHasPermission } from '../../workspace/useProfile';

const rowProps = { icon: Eye, title: 'Alert when offline' };

export function OfflineWatchRow({
  deviceId,
  isWatched,
}: {
  deviceId: string;
  isWatched: boolean;
}): ReactElement {
  const canWatch = useHasPermission('device.watch');
  // Without this, the native switch springs back until the new value has been fetched.
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);
  if (requestedValue === isWatched) setRequestedValue(null);
  const update = useWrite('updateDeviceWatch', { onError: () => setRequestedValue(null) });

  function changeWatch(value: boolean): void {
    setRequestedValue(value);
    update.submit({ id: deviceId, isWatched: value });
  }

  if (!canWatch) return <Row {...rowProps} trailing={isWatched ? 'On' : 'Off'} />;
  return (
    <SwitchRow
      {...rowProps}
      value={requestedValue ?? isWatched}
      onChange={changeWatch}
      disabled={update.isDisabled || update.isPending}
    />
  );
}
