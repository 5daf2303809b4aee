import type { Device } from '@handrail/contract';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useConnection } from '../../workspace/useWorkspaceStatus';
import { getDisabledReason } from './getDisabledReason';
import { GuidanceCard } from './GuidanceCard';
import { useConnectFlow } from './useConnectFlow';

/** The Connect button with `children` beside it, and below them the guidance card or why Connect is disabled. */
export function ConnectControls({
  device,
  children,
}: {
  device: Device;
  children: ReactNode;
}): ReactElement | null {
  const connection = useConnection();
  const flow = useConnectFlow();
  if (connection === 'demo') return null;

  const disabledReason = getDisabledReason(device, connection === 'online');
  return (
    <Stack gap="sm">
      <Stack direction="row" gap="sm" wrap>
        <Button
          label="Connect"
          icon={ScreenShare}
          grow
          disabled={disabledReason !== undefined}
          loading={flow.isPending}
          onPress={() => flow.connect(device.id)}
        />
        {children}
      </Stack>
      {disabledReason ? <Text variant="caption">{disabledReason}</Text> : <GuidanceCard flow={flow} />}
    </Stack>
  );
}
