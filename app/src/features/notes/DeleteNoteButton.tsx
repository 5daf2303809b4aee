import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { HeaderActions } from '../../navigation/HeaderActions';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { IconButton } from '../../ui/IconButton';
import { useWrite } from '../../workspace/queries/useWrite';

export function DeleteNoteButton({ id, onDeleted }: { id: string; onDeleted: () => void }): ReactElement {
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleted'>('idle');
  const deleteNote = useWrite('deleteNote', {
    successMessage: 'Note deleted',
    showsErrorInline: true,
    onSuccess: () => setStep('deleted'),
  });
  return (
    <>
      <HeaderActions>
        <IconButton
          icon={Trash}
          label="Delete note"
          tone="critical"
          disabled={deleteNote.isDisabled}
          onPress={() => setStep('confirming')}
        />
      </HeaderActions>
      <ConfirmSheet
        visible={step === 'confirming'}
        title="Delete this note?"
        message="It is removed for everyone."
        confirmLabel="Delete"
        destructive
        loading={deleteNote.isPending}
        disabled={deleteNote.isDisabled}
        error={deleteNote.errorMessage}
        onConfirm={() => deleteNote.submit({ id })}
        onClose={() => setStep('idle')}
        onClosed={step === 'deleted' ? onDeleted : undefined}
      />
    </>
  );
}
