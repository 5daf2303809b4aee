import type { ReactElement } from 'react';
import { ActionsButton } from '../../features/actions/ActionsButton';
import { DeviceSummary } from '../../features/devices/DeviceSummary';
import { StarButton } from '../../features/favorites/StarButton';
import { ConnectControls } from '../../features/remote/ConnectControls';
import { HeaderActions } from '../../navigation/HeaderActions';
import type { ScreenProps } from '../../navigation/routes';
import { ScrolledTitle } from '../../navigation/ScrolledTitle';
import { QueryStatus } from '../../records/QueryView';
import { Screen } from '../../ui/Screen';
import { SegmentedTabs } from '../../ui/SegmentedTabs';
import { Stack } from '../../ui/Stack';
import { useRecord } from '../../workspace/queries/useRecord';
import { deviceSegments } from './deviceSegments';

export function DeviceScreen({ route, navigation }: ScreenProps<'Device'>): ReactElement {
  const { id, segment = 'health' } = route.params;
  const query = useRecord('device', id);
  const device = query.data;
  const Content = deviceSegments.find(({ value }) => value === segment)?.Content;
  if (!device || !Content) {
    return (
      <Screen>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const header = (
    <>
      <Stack gap="md" padding="lg" surface>
        <DeviceSummary device={device} />
        {!device.removedAt && (
          <ConnectControls device={device}>
            <ActionsButton deviceId={id} />
          </ConnectControls>
        )}
      </Stack>
      <SegmentedTabs
        options={deviceSegments}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
    </>
  );
  return (
    <>
      <HeaderActions>{!device.removedAt && <StarButton deviceId={id} />}</HeaderActions>
      {/* Each segment starts scrolled to its top. */}
      <ScrolledTitle key={segment} title={device.name}>
        <Content device={device} header={header} />
      </ScrolledTitle>
    </>
  );
}
