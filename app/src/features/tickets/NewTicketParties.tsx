import type { EndpointInput, ParsedInput } from '@handrail/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { CustomerPickerSheet } from '../../records/CustomerPickerSheet';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';
import { useRecord } from '../../workspace/queries/useRecord';
import { useProfile } from '../../workspace/useProfile';
import { RequesterSheet } from './RequesterSheet';

type NewTicketForm = UseFormReturn<EndpointInput<'createTicket'>, unknown, ParsedInput<'createTicket'>>;

const editOptions = { shouldDirty: true, shouldValidate: true };

function RecordName({ kind, id }: { kind: 'customer' | 'device'; id: string }): ReactElement {
  return <Text>{useRecord(kind, id).data?.name}</Text>;
}

/** The customer, device, requester and assignee of a new ticket. */
export function NewTicketParties({ form: { control, setValue } }: { form: NewTicketForm }): ReactElement {
  const { user } = useProfile();
  const { customerId, deviceId, requesterEmail, assigneeId } = useWatch({ control });
  const { errors } = useFormState({ control });
  const [openSheet, setOpenSheet] = useState<'customer' | 'requester'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function selectCustomer({ id }: { id: string }): void {
    setValue('customerId', id, editOptions);
    // Otherwise one customer's contact would get the replies to another's ticket.
    setValue('requesterEmail', null, editOptions);
  }

  return (
    <>
      <Section>
        <ValueRow
          label="Customer"
          value={
            customerId ? (
              <RecordName kind="customer" id={customerId} />
            ) : (
              (errors.customerId?.message ?? 'Choose')
            )
          }
          tone={errors.customerId ? 'critical' : 'accent'}
          {...(!deviceId && { icon: ChevronRight, onPress: () => setOpenSheet('customer') })}
        />
        {deviceId && <ValueRow label="Device" value={<RecordName kind="device" id={deviceId} />} />}
        <ValueRow
          label="Requester"
          value={requesterEmail ?? 'None'}
          icon={ChevronRight}
          disabled={!customerId}
          onPress={() => setOpenSheet('requester')}
        />
        <SwitchRow
          title="Assign to me"
          value={assigneeId === user.id}
          onChange={(isMine) => setValue('assigneeId', isMine ? user.id : null, editOptions)}
        />
      </Section>
      <CustomerPickerSheet
        title="Customer"
        visible={openSheet === 'customer'}
        onClose={closeSheet}
        selectedId={customerId}
        onSelect={selectCustomer}
      />
      {customerId && (
        <RequesterSheet
          visible={openSheet === 'requester'}
          onClose={closeSheet}
          customerId={customerId}
          selectedEmail={requesterEmail ?? null}
          onSelect={(email) => setValue('requesterEmail', email, editOptions)}
        />
      )}
    </>
  );
}
