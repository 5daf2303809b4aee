import { endpoints, type Ticket } from '@handrail/contract';
import Lock from 'lucide-react-native/icons/lock';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { FilterChips } from '../../../ui/FilterChips';
import { Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { spacing, useTheme } from '../../../ui/theme';
import { useDraft } from '../../../workspace/queries/useDraft';
import { useWrite } from '../../../workspace/queries/useWrite';

const bodySchema = endpoints.createTicketMessage.input.shape.body;

const modes = {
  reply: {
    value: 'reply',
    label: 'Reply',
    placeholder: 'Write a reply',
    button: { icon: SendHorizontal, label: 'Send' },
  },
  note: {
    value: 'note',
    label: 'Private note',
    placeholder: 'Write a private note',
    button: { icon: Lock, label: 'Save' },
  },
} as const;

function describeAudience(kind: keyof typeof modes, { requesterEmail }: Ticket): string {
  if (kind === 'note') return 'Only your team sees this';
  return requesterEmail ? `Goes to ${requesterEmail}` : "No requester, so this isn't e-mailed";
}

/** A reply and a note have separate drafts, so that a switch never turns private text into a reply. */
export function Composer({ ticket }: { ticket: Ticket }): ReactElement {
  const { tones } = useTheme();
  const [kind, setKind] = useState<keyof typeof modes>(ticket.requesterEmail ? 'reply' : 'note');
  const draftKeys = { reply: `ticket:${ticket.id}:reply`, note: `ticket:${ticket.id}:note` };
  const drafts = { reply: useDraft(draftKeys.reply), note: useDraft(draftKeys.note) };
  const create = useWrite('createTicketMessage', {
    draftKey: draftKeys[kind],
    showsErrorInline: true,
    onSuccess(_response, sent) {
      const [currentBody, setCurrentBody] = drafts[sent.kind];
      // Text typed while the request was in flight is kept.
      if (currentBody !== sent.body) return;
      setCurrentBody(null);
      // The keyboard covers the new message.
      Keyboard.dismiss();
    },
  });
  const [body, setBody] = drafts[kind];
  const { success: isValid, error } = bodySchema.safeParse(body);
  const { label, placeholder, button } = modes[kind];

  function switchKind(nextKind: keyof typeof modes): void {
    if (!create.isPending) create.clearError();
    setKind(nextKind);
  }

  return (
    <View style={[styles.panel, kind === 'note' && { backgroundColor: tones.warning.tint }]}>
      <View style={styles.toolbar}>
        <Stack flex>
          <FilterChips
            label="Kind of message"
            options={Object.values(modes)}
            value={kind}
            onChange={switchKind}
          />
        </Stack>
        <Button
          {...button}
          compact
          loading={create.isPending}
          disabled={!isValid || create.isDisabled}
          onPress={() => create.submit({ ticketId: ticket.id, kind, body })}
        />
      </View>
      <Stack paddingHorizontal="lg">
        <TextField
          // A new input drops the undo history and any pending autocorrection of the other draft.
          key={kind}
          label={label}
          hideLabel
          placeholder={placeholder}
          hint={describeAudience(kind, ticket)}
          multiline
          value={body}
          onChangeText={setBody}
          error={(body.trim() ? error?.issues[0]?.message : undefined) ?? create.errorMessage}
        />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins cancel the padding of the screen's footer, so that a note's tint fills it.
  panel: {
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.md,
    paddingVertical: spacing.sm,
    gap: spacing.xs,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.lg },
});
