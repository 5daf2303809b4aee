import FileCode from 'lucide-react-native/icons/file-code';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { HeaderActions } from '../../navigation/HeaderActions';
import { useAppNavigation } from '../../navigation/routes';
import { RecordList } from '../../records/RecordList';
import { ScriptRow } from '../../records/ScriptRow';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { mapQuery } from '../../workspace/queries/Query';
import { useResponse } from '../../workspace/queries/useResponse';
import { useHasPermission } from '../../workspace/useProfile';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';

export function ScriptsScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const isOnline = useIsOnline();
  const canEdit = useHasPermission('script.update');
  const scripts = useResponse('listScripts', {});

  return (
    <Screen scroll={false}>
      {canEdit && (
        <HeaderActions>
          <IconButton
            icon={Plus}
            label="New script"
            disabled={!isOnline}
            onPress={() => navigate('ScriptEditor', {})}
          />
        </HeaderActions>
      )}
      <RecordList
        query={mapQuery(scripts, ({ items }) => items)}
        empty={{
          icon: FileCode,
          title: 'No scripts yet',
          text: canEdit ? 'Tap + to add one.' : 'An admin can add one.',
        }}
        renderRow={(script) => (
          <ScriptRow script={script} onPress={() => navigate('ScriptEditor', { id: script.id })} />
        )}
      />
    </Screen>
  );
}
