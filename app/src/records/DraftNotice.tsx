import type { ReactElement } from 'react';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import type { FormDraft } from '../workspace/queries/useFormDraft';

export function DraftNotice({ draft }: { draft: FormDraft }): ReactElement | null {
  if (!draft.hasDraft) return null;
  return (
    <Stack surface padding="lg">
      <Notice
        tone="accent"
        text="You left unsaved changes here."
        actions={[
          { label: 'Restore', onPress: draft.restoreDraft },
          { label: 'Discard', onPress: draft.discardDraft },
        ]}
      />
    </Stack>
  );
}
