import type { Script } from '@handrail/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useConfirmedWrite } from '../../workspace/queries/useConfirmedWrite';

export function DeleteScriptSection({
  script,
  onDeleted,
}: {
  script: Script;
  onDeleted: () => void;
}): ReactElement {
  const deletion = useConfirmedWrite(
    'deleteScript',
    { id: script.id },
    { successMessage: 'Script deleted', onSuccess: onDeleted },
  );
  return (
    <>
      <Section>
        <Row icon={Trash} title="Delete script" destructive {...deletion.triggerProps} />
      </Section>
      <ConfirmSheet
        {...deletion.sheetProps}
        title={`Delete ${script.name}?`}
        message="Nobody will be able to run it again. Its past jobs stay."
        confirmLabel="Delete"
        destructive
      />
    </>
  );
}
