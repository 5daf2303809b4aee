import { endpoints } from '@handrail/contract';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { useDraft } from '../../workspace/queries/useDraft';
import { useWrite } from '../../workspace/queries/useWrite';

const bodySchema = endpoints.createAlertComment.input.shape.body;

export function CommentComposer({ alertId, onSent }: { alertId: string; onSent: () => void }): ReactElement {
  const draftKey = `alert:${alertId}:comment`;
  const [body, setBody] = useDraft(draftKey);
  const create = useWrite('createAlertComment', {
    draftKey,
    showsErrorInline: true,
    onSuccess(_alert, sent) {
      // Text typed while the request was in flight is kept.
      if (sent.body === body) setBody(null);
      onSent();
    },
  });
  const { success: isValid, error } = bodySchema.safeParse(body);

  return (
    <Stack direction="row" align="flex-start" gap="xs">
      <Stack flex>
        <TextField
          label="Comment"
          hideLabel
          placeholder="Add a comment"
          multiline
          value={body}
          onChangeText={setBody}
          error={(body.trim() ? error?.issues[0]?.message : undefined) ?? create.errorMessage}
        />
      </Stack>
      <IconButton
        icon={SendHorizontal}
        label="Send comment"
        disabled={!isValid || create.isDisabled || create.isPending}
        onPress={() => create.submit({ id: alertId, body })}
      />
    </Stack>
  );
}
