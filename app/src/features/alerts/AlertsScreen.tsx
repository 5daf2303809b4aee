import {
  alertStates,
  liveAlertStates,
  maxAlertsPerUpdate,
  type AlertState,
  type Severity,
} from '@handrail/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { AlertRow } from '../../records/AlertRow';
import { alertStateLabels, listOptions, severityLabels } from '../../records/labels';
import { RecordList } from '../../records/RecordList';
import { SelectButton } from '../../records/SelectButton';
import { useSelection } from '../../records/useSelection';
import { ChipRow } from '../../ui/ChipRow';
import { FilterMenu } from '../../ui/FilterMenu';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { useRecords } from '../../workspace/queries/useRecords';
import { useHasPermission } from '../../workspace/useProfile';
import { AlertSelectionBar } from './AlertSelectionBar';

const stateOptions = [{ value: undefined, label: 'Active' }, ...listOptions(alertStates, alertStateLabels)];
const severityOptions = [
  { value: undefined, label: 'Any severity' },
  ...listOptions<Severity>(['critical', 'warning', 'info'], severityLabels),
];

const allClear = {
  icon: CircleCheck,
  tone: 'positive',
  title: 'No active alerts',
  text: "You'll be notified when a device needs attention.",
} as const;
const noMatches = { title: 'No alerts match', text: 'Try another state or severity.' };

export function AlertsScreen({ route }: ScreenProps<'Alerts'>): ReactElement {
  const [state, setState] = useState<AlertState | undefined>(route.params.state);
  const [severity, setSeverity] = useState<Severity>();
  const query = useRecords('alert', {
    state: state ? [state] : liveAlertStates,
    severity: severity && [severity],
  });
  const alerts = query.data ?? [];
  const canSelect = useHasPermission('alert.update') && state !== 'resolved' && alerts.length > 0;
  const selection = useSelection(canSelect);
  const { selectedIds, setSelectedIds, getRowProps } = selection;
  const selectableIds = alerts.slice(0, maxAlertsPerUpdate).map(({ id }) => id);

  const selectionBar = selectedIds && (
    <AlertSelectionBar
      alerts={alerts.filter(({ id }) => selectedIds.includes(id))}
      onChangeSelection={setSelectedIds}
    />
  );

  return (
    <Screen scroll={false} footer={selectionBar}>
      {canSelect && <SelectButton selection={selection} selectableIds={selectableIds} />}
      <RecordList
        query={query}
        header={
          <Stack surface paddingVertical="xs">
            <ChipRow>
              <FilterMenu label="State" options={stateOptions} value={state} onChange={setState} />
              <FilterMenu
                label="Severity"
                options={severityOptions}
                value={severity}
                onChange={setSeverity}
              />
            </ChipRow>
          </Stack>
        }
        empty={state || severity ? noMatches : allClear}
        renderRow={(alert) => <AlertRow alert={alert} {...getRowProps(alert.id)} />}
      />
    </Screen>
  );
}
