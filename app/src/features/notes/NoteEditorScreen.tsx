import { maxNoteLength, noteFormSchema } from '@handrail/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { OwnerCaption } from '../../records/OwnerCaption';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { useDraft } from '../../workspace/queries/useDraft';
import { useWrite } from '../../workspace/queries/useWrite';
import { DeleteNoteButton } from './DeleteNoteButton';

export function NoteEditorScreen({ route, navigation }: ScreenProps<'NoteEditor'>): ReactElement {
  const { deviceId, note } = route.params;
  const draftKey = `device:${deviceId}:note:${note?.id ?? 'new'}`;
  const [body, setBody] = useDraft(draftKey, note?.body);

  function closeEditor(): void {
    setBody(null);
    if (navigation.isFocused()) navigation.goBack();
  }

  const options = { successMessage: 'Note saved', showsErrorInline: true, onSuccess: closeEditor };
  const createNote = useWrite('createNote', { ...options, draftKey });
  const updateNote = useWrite('updateNote', options);
  const write = note ? updateNote : createNote;
  const validationMessage = noteFormSchema.safeParse({ body }).error?.issues[0]?.message;

  return (
    <Screen
      footer={
        <Button
          label="Save"
          loading={write.isPending}
          disabled={write.isDisabled || validationMessage !== undefined}
          onPress={() =>
            note ? updateNote.submit({ id: note.id, body }) : createNote.submit({ deviceId, body })
          }
        />
      }
    >
      <OwnerCaption kind="device" id={deviceId} />
      <Stack surface padding="lg">
        <TextField
          label="Note"
          hint="Everyone who can see this device can read it."
          multiline
          autoFocus
          value={body}
          onChangeText={setBody}
          characterLimit={maxNoteLength}
          error={(body.trim() && validationMessage) || write.errorMessage}
        />
      </Stack>
      {note && <DeleteNoteButton id={note.id} onDeleted={closeEditor} />}
    </Screen>
  );
}
