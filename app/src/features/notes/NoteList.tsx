import type { Note } from '@handrail/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useRelativeTime } from '../../records/currentTime';
import { RecordList } from '../../records/RecordList';
import type { SegmentProps } from '../../records/SegmentProps';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { usePagedResponse } from '../../workspace/queries/usePagedResponse';
import { useHasPermission, useProfile } from '../../workspace/useProfile';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';

function NoteRow({ note, canEdit }: { note: Note; canEdit: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const age = useRelativeTime(note.createdAt);
  const { id, deviceId, body } = note;
  return (
    <Stack direction="row" align="flex-start" paddingHorizontal="lg" paddingVertical="md" surface>
      <Stack gap="xs" flex>
        <Text selectable>{body}</Text>
        <Text variant="secondary">{`${note.authorName} · ${age}${note.updatedAt === note.createdAt ? '' : ' · edited'}`}</Text>
      </Stack>
      {canEdit && (
        <IconButton
          icon={Pencil}
          label="Edit note"
          disabled={!isOnline}
          onPress={() => navigation.navigate('NoteEditor', { deviceId, note: { id, body } })}
        />
      )}
    </Stack>
  );
}

export function NoteList({ device: { id: deviceId }, header }: SegmentProps): ReactElement {
  const navigation = useAppNavigation();
  const { user } = useProfile();
  const canWrite = useHasPermission('note.update');
  const isOnline = useIsOnline();
  return (
    <Screen scroll={false}>
      <RecordList
        query={usePagedResponse('listNotes', { deviceId })}
        empty={{
          icon: NotebookPen,
          title: 'No notes yet',
          text: 'Notes tell the next technician what you know.',
        }}
        renderRow={(note) => <NoteRow note={note} canEdit={canWrite && note.authorId === user.id} />}
        header={
          <>
            {header}
            {canWrite && (
              <Stack paddingHorizontal="lg" paddingVertical="md">
                <Button
                  label="Add note"
                  variant="secondary"
                  icon={Plus}
                  disabled={!isOnline}
                  onPress={() => navigation.navigate('NoteEditor', { deviceId })}
                />
              </Stack>
            )}
          </>
        }
      />
    </Screen>
  );
}
