import type { Device } from '@handrail/contract';
import type { ReactElement, ReactNode } from 'react';
import { useActionLauncher } from '../navigation/actionLauncher';
import type { RowProps } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { SelectionBar } from '../ui/SelectionBar';
import { useHasPermission } from '../workspace/useProfile';
import { useIsOnline } from '../workspace/useWorkspaceStatus';
import { DeviceRow } from './DeviceRow';
import { RecordList, type QueryListProps } from './RecordList';
import { SelectButton } from './SelectButton';
import { useSelection } from './useSelection';

interface DeviceListProps extends Pick<QueryListProps<Device>, 'query' | 'empty' | 'header'> {
  /** Replaces the plain DeviceRow. `selectionProps` must reach the row. */
  renderRow?: (device: Device, selectionProps: Partial<RowProps>) => ReactNode;
}

function renderPlainRow(device: Device, selectionProps: Partial<RowProps>): ReactElement {
  return <DeviceRow device={device} {...selectionProps} />;
}

/** A screen of devices, any of which can be selected for a bulk run. */
export function DeviceList({ renderRow = renderPlainRow, ...listProps }: DeviceListProps): ReactElement {
  const launchAction = useActionLauncher();
  const isOnline = useIsOnline();
  const devices = listProps.query.data ?? [];
  const canSelect = useHasPermission('batch.create') && devices.length > 0;
  const selection = useSelection(canSelect);
  const { selectedIds, setSelectedIds, getRowProps } = selection;
  const endSelection = (): void => setSelectedIds(null);

  const selectionBar = selectedIds && (
    <SelectionBar
      count={selectedIds.length}
      onCancel={endSelection}
      actions={[
        {
          label: 'Run action',
          disabled: !isOnline || selectedIds.length === 0,
          onPress: () => launchAction({ deviceIds: selectedIds, onStarted: endSelection }),
        },
      ]}
    />
  );

  return (
    <Screen scroll={false} footer={selectionBar}>
      {canSelect && <SelectButton selection={selection} selectableIds={devices.map(({ id }) => id)} />}
      <RecordList {...listProps} renderRow={(device) => renderRow(device, getRowProps(device.id))} />
    </Screen>
  );
}
