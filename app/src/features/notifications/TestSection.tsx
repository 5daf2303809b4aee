import type { EndpointResponse } from '@handrail/contract';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useWrite } from '../../workspace/queries/useWrite';
import { channelLabels } from './channelLabels';

export function TestSection({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const [results, setResults] = useState<EndpointResponse<'sendTestNotification'>['results']>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sendTest = useWrite('sendTestNotification', {
    onSuccess(response) {
      setResults(response.results);
      setIsSheetVisible(true);
    },
  });
  return (
    <>
      <Stack padding="lg" gap="sm">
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
      <Sheet visible={isSheetVisible} title="Test results" onClose={() => setIsSheetVisible(false)}>
        <Stack paddingHorizontal="lg" paddingVertical="sm" gap="sm">
          {results.map(({ channel, failureReason }) => (
            <Notice
              key={channel}
              tone={failureReason ? 'critical' : 'positive'}
              title={`${channelLabels[channel]} test ${failureReason ? 'failed' : 'sent'}`}
              text={failureReason ?? 'Check that it arrived.'}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
