import type { ReactElement } from 'react';
import { HeaderActions } from '../navigation/HeaderActions';
import { Button } from '../ui/Button';
import type { Selection } from './useSelection';

interface SelectButtonProps {
  selection: Selection;
  /** The button states their count instead of "all", because the list may have rows that are not loaded. */
  selectableIds: readonly string[];
}

function getNextSelection({ selection: { selectedIds }, selectableIds }: SelectButtonProps): {
  label: string;
  ids: readonly string[];
} {
  if (!selectedIds) return { label: 'Select', ids: [] };
  if (selectableIds.every((id) => selectedIds.includes(id))) return { label: 'Deselect all', ids: [] };
  return { label: `Select ${selectableIds.length}`, ids: selectableIds };
}

/** The header button that starts a selection, then selects or deselects every row. */
export function SelectButton(props: SelectButtonProps): ReactElement {
  const { label, ids } = getNextSelection(props);
  return (
    <HeaderActions>
      <Button variant="plain" compact label={label} onPress={() => props.selection.setSelectedIds(ids)} />
    </HeaderActions>
  );
}
