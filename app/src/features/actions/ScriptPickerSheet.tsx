import { foldText, type ScriptSummary } from '@handrail/contract';
import { useState, type ReactElement } from 'react';
import { QueryStatus } from '../../records/QueryView';
import { ScriptRow } from '../../records/ScriptRow';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import type { Query } from '../../workspace/queries/Query';
import type { SheetState } from './steps';

const minFilterableCount = 10;

interface ScriptPickerSheetProps {
  sheet: SheetState;
  scripts: Query<ScriptSummary[]>;
  onSelect: (script: ScriptSummary) => void;
}

export function ScriptPickerSheet({ sheet, scripts, onSelect }: ScriptPickerSheetProps): ReactElement {
  const [filter, setFilter] = useState('');
  const matches = scripts.data?.filter(({ name }) => foldText(name).includes(foldText(filter)));
  return (
    <Sheet {...sheet} title="Run script">
      {scripts.data && scripts.data.length >= minFilterableCount && (
        <Stack paddingHorizontal="lg" paddingVertical="xs">
          <SearchField label="Filter scripts" value={filter} onChangeText={setFilter} />
        </Stack>
      )}
      <QueryStatus query={scripts} compact />
      {matches?.map((script) => (
        <ScriptRow key={script.id} script={script} onPress={() => onSelect(script)} />
      ))}
      {matches?.length === 0 && (
        <EmptyState compact title="No script fits" text="An admin can add one in More > Scripts." />
      )}
    </Sheet>
  );
}
