import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { HeaderActions } from '../../navigation/HeaderActions';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { IconButton } from '../../ui/IconButton';
import { useConfirmedWrite } from '../../workspace/queries/useConfirmedWrite';

export function DeleteNoteButton({ id, onDeleted }: { id: string; onDeleted: () => void }): ReactElement {
  const deleteNote = useConfirmedWrite(
    'deleteNote',
    { id },
    { successMessage: 'Note deleted', onSuccess: onDeleted },
  );
  return (
    <>
      <HeaderActions>
        <IconButton icon={Trash} label="Delete note" tone="critical" {...deleteNote.triggerProps} />
      </HeaderActions>
      <ConfirmSheet
        {...deleteNote.sheetProps}
        title="Delete this note?"
        message="It is removed for everyone."
        confirmLabel="Delete"
        destructive
      />
    </>
  );
}
