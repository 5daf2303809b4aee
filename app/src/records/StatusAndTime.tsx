import type { ReactElement } from 'react';
import { Stack } from '../ui/Stack';
import { StatusLabel } from '../ui/StatusLabel';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/theme';
import { useRelativeTime } from './currentTime';

interface StatusAndTimeProps {
  status: { label: string; tone: Tone };
  timestamp: string;
}

/** The trailing part of a record's row. */
export function StatusAndTime({ status, timestamp }: StatusAndTimeProps): ReactElement {
  return (
    <Stack align="flex-end">
      <StatusLabel {...status} />
      <Text variant="caption">{useRelativeTime(timestamp)}</Text>
    </Stack>
  );
}
