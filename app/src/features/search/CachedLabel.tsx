import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useConnection } from '../../workspace/useWorkspaceStatus';

export function CachedLabel(): ReactElement | null {
  const connection = useConnection();
  if (connection === 'online' || connection === 'demo') return null;
  return (
    <Stack direction="row" gap="sm" paddingHorizontal="lg" paddingVertical="md" wrap>
      <Badge label="Cached" tone="warning" icon={CloudOff} />
      <Text variant="caption">Only what is stored on this phone</Text>
    </Stack>
  );
}
