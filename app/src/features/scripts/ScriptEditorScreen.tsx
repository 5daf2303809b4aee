import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../records/QueryView';
import { Screen } from '../../ui/Screen';
import { useResponse } from '../../workspace/queries/useResponse';
import { useHasPermission } from '../../workspace/useProfile';
import { ScriptDetails } from './ScriptDetails';
import { ScriptEditor } from './ScriptEditor';

export function ScriptEditorScreen({ route }: ScreenProps<'ScriptEditor'>): ReactElement {
  const { id } = route.params;
  return id ? <ExistingScript id={id} /> : <ScriptEditor />;
}

function ExistingScript({ id }: { id: string }): ReactElement {
  const query = useResponse('getScript', { id });
  const canEdit = useHasPermission('script.update');
  if (canEdit && query.data) return <ScriptEditor script={query.data} />;
  return (
    <Screen>
      <QueryView query={query}>{(script) => <ScriptDetails script={script} />}</QueryView>
    </Screen>
  );
}
