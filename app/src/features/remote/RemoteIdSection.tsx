import { remoteIdSchema, type Device } from '@handrail/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { FormField } from '../../ui/FormField';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { ValueRow } from '../../ui/ValueRow';
import { useWrite } from '../../workspace/queries/useWrite';
import { useHasPermission } from '../../workspace/useProfile';

const label = 'RustDesk ID';
const formSchema = z.object({
  remoteId: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(remoteIdSchema.nullable()),
});

function EditableRemoteId({ device }: { device: Device }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const form = useForm({ resolver: zodResolver(formSchema), values: { remoteId: device.remoteId ?? '' } });
  const write = useWrite('setRemoteId', { showsErrorInline: true, onSuccess: () => setIsEditing(false) });
  const submitForm = (): void =>
    void form.handleSubmit((values) => write.submit({ id: device.id, ...values }))();
  function openEditor(): void {
    form.reset();
    write.clearError();
    setIsEditing(true);
  }

  return (
    <>
      <ValueRow
        label={label}
        value={device.remoteId ?? 'Not found'}
        icon={Pencil}
        disabled={write.isDisabled}
        onPress={openEditor}
      />
      <ConfirmSheet
        visible={isEditing}
        title="Edit RustDesk ID"
        confirmLabel="Save"
        loading={write.isPending}
        disabled={write.isDisabled}
        error={write.errorMessage}
        onConfirm={submitForm}
        onClose={() => setIsEditing(false)}
      >
        <Stack paddingHorizontal="lg">
          <FormField
            control={form.control}
            name="remoteId"
            label={label}
            hint="Leave it empty to have it read from the device."
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
        </Stack>
      </ConfirmSheet>
    </>
  );
}

export function RemoteIdSection({ device }: { device: Device }): ReactElement | null {
  const canEdit = useHasPermission('device.update');
  if (!canEdit && !device.remoteId) return null;
  return (
    <Section title="Remote access">
      {canEdit ? <EditableRemoteId device={device} /> : <ValueRow label={label} value={device.remoteId} />}
    </Section>
  );
}
