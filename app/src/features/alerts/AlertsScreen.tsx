import {
  alertStates,
  liveAlertStates,
  maxAlertsPerUpdate,
  type AlertState,
  type Severity,
} from '@handrail/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { HeaderActions } from '../../navigation/HeaderActions';
import type { ScreenProps } from '../../navigation/routes';
import { AlertRow } from '../../records/AlertRow';
import { alertStateLabels, listOptions, severityLabels } from '../../records/labels';
import { RecordList } from '../../records/RecordList';
import { useSelection } from '../../records/useSelection';
import { Button } from '../../ui/Button';
import { FilterChips } from '../../ui/FilterChips';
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
  const { selectedIds, setSelectedIds, getRowProps } = useSelection(canSelect);
  const selectableIds = alerts.slice(0, maxAlertsPerUpdate).map(({ id }) => id);

  const selectionBar = selectedIds && (
    <AlertSelectionBar
      alerts={alerts.filter(({ id }) => selectedIds.includes(id))}
      onChangeSelection={setSelectedIds}
    />
  );

  return (
    <Screen scroll={false} footer={selectionBar}>
      {canSelect && (
        <HeaderActions>
          <Button
            variant="plain"
            compact
            label={selectedIds ? `Select ${selectableIds.length}` : 'Select'}
            onPress={() => setSelectedIds(selectedIds ? selectableIds : [])}
          />
        </HeaderActions>
      )}
      <Stack paddingVertical="xs">
        <FilterChips label="State" options={stateOptions} value={state} onChange={setState} />
        <FilterChips label="Severity" options={severityOptions} value={severity} onChange={setSeverity} />
      </Stack>
      <RecordList
        query={query}
        empty={state || severity ? noMatches : allClear}
        renderRow={(alert) => <AlertRow alert={alert} {...getRowProps(alert.id)} />}
      />
    </Screen>
  );
}
