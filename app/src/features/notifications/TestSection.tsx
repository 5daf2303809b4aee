import type { EndpointResponse } from '@handrail/contract';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useWrite } from '../../workspace/queries/useWrite';
import { channelLabels } from './channelLabels';

export function TestSection({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const [results, setResults] = useState<EndpointResponse<'sendTestNotification'>['results']>([]);
  const sendTest = useWrite('sendTestNotification', {
    onSuccess: (response) => setResults(response.results),
    onError: () => setResults([]),
  });
  return (
    <Stack padding="lg" gap="sm">
      {results.map(({ channel, failureReason }) => (
        <Notice
          key={channel}
          tone={failureReason ? 'critical' : 'positive'}
          title={`${channelLabels[channel]} test ${failureReason ? 'failed' : 'sent'}`}
          text={failureReason ?? 'Check that it arrived.'}
        />
      ))}
      <Button
        label="Send a test"
        variant="secondary"
        icon={Send}
        loading={sendTest.isPending}
        disabled={isDisabled}
        onPress={() => sendTest.submit({})}
      />
      <Text variant="caption">The test is as loud as a critical alert.</Text>
    </Stack>
  );
}
