import type { ProcessItem } from '@handrail/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { OwnerCaption } from '../../records/OwnerCaption';
import { QueryList } from '../../records/RecordList';
import { formatBytes, formatPercent } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { mapQuery } from '../../workspace/queries/Query';
import { useResponse } from '../../workspace/queries/useResponse';
import { useActionOptions } from './useActionOptions';
import { useRowMenu } from './useRowMenu';

const pollIntervalMs = 10_000;

function ProcessUsage({ cpuPct, memoryBytes }: ProcessItem): ReactElement {
  return (
    <Stack align="flex-end">
      {cpuPct !== null && <Text tabular>{`${formatPercent(cpuPct)} CPU`}</Text>}
      {memoryBytes !== null && (
        <Text variant="secondary" tabular>
          {formatBytes(memoryBytes)}
        </Text>
      )}
    </Stack>
  );
}

export function ProcessesScreen({ route }: ScreenProps<'Processes'>): ReactElement {
  const { deviceId } = route.params;
  const query = useResponse('listProcesses', { id: deviceId }, { getPollIntervalMs: () => pollIntervalMs });
  const listActionOptions = useActionOptions(deviceId);
  const menu = useRowMenu();

  function renderRow(item: ProcessItem): ReactElement {
    const { pid, name, user } = item;
    return (
      <Row
        title={name}
        subtitle={[`PID ${pid}`, user].filter(Boolean).join(' · ')}
        trailing={<ProcessUsage {...item} />}
        onPress={menu.getPressHandler(name, listActionOptions(['endProcess'], { pid, processName: name }))}
      />
    );
  }

  return (
    <Screen scroll={false}>
      <QueryList
        query={mapQuery(query, ({ items }) => items)}
        getKey={({ pid }) => String(pid)}
        renderRow={renderRow}
        empty={{ title: 'The device reported no processes' }}
        header={<OwnerCaption kind="device" id={deviceId} />}
      />
      {menu.sheet}
    </Screen>
  );
}
