import type { Script } from '@handrail/contract';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useWrite } from '../../workspace/queries/useWrite';

export function DeleteScriptSection({
  script,
  onDeleted,
}: {
  script: Script;
  onDeleted: () => void;
}): ReactElement {
  const [sheetState, setSheetState] = useState<'closed' | 'open' | 'confirmed'>('closed');
  const deletion = useWrite('deleteScript', { successMessage: 'Script deleted', onSuccess: onDeleted });
  return (
    <>
      <Section>
        <Row
          icon={Trash}
          title="Delete script"
          destructive
          disabled={deletion.isDisabled || deletion.isPending}
          onPress={() => setSheetState('open')}
        />
      </Section>
      <ConfirmSheet
        visible={sheetState === 'open'}
        title={`Delete ${script.name}?`}
        message="Nobody will be able to run it again. Its past jobs stay."
        confirmLabel="Delete"
        destructive
        disabled={deletion.isDisabled}
        onConfirm={() => setSheetState('confirmed')}
        onClose={() => setSheetState('closed')}
        onClosed={() => sheetState === 'confirmed' && deletion.submit({ id: script.id })}
      />
    </>
  );
}
