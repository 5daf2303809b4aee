import { ticketStatuses, type Ticket } from '@handrail/contract';
import type { ReactElement } from 'react';
import { ticketPriorityLabels, ticketStatusLabels } from '../../records/labels';
import { Notice } from '../../ui/Notice';
import { OptionSheet } from '../../ui/OptionSheet';
import { PickerChip } from '../../ui/PickerChip';
import { Stack } from '../../ui/Stack';
import { AssigneeSheet } from './AssigneeSheet';
import { priorityOptions } from './priorityOptions';
import { useTicketEditor } from './useTicketEditor';

export function TicketControls({ ticket }: { ticket: Ticket }): ReactElement {
  const { openSheet, getSheetState, saveChanges, isDisabled, errorMessage } = useTicketEditor(ticket);
  return (
    <>
      {errorMessage && <Notice tone="critical" text={errorMessage} />}
      <Stack direction="row" gap="sm" wrap>
        <PickerChip
          fieldName="Status"
          {...ticketStatusLabels[ticket.status]}
          disabled={isDisabled}
          onPress={() => openSheet('status')}
        />
        <PickerChip
          fieldName="Priority"
          {...ticketPriorityLabels[ticket.priority]}
          disabled={isDisabled}
          onPress={() => openSheet('priority')}
        />
        <PickerChip
          fieldName="Assignee"
          label={ticket.assigneeName ?? 'Unassigned'}
          disabled={isDisabled}
          onPress={() => openSheet('assigneeId')}
        />
      </Stack>
      <OptionSheet
        title="Status"
        {...getSheetState('status')}
        options={ticketStatuses.map((status) => ({
          label: ticketStatusLabels[status].label,
          checked: status === ticket.status,
          disabled: status !== ticket.status && !ticket.allowedStatuses.includes(status),
          onSelect: () => saveChanges({ status }),
        }))}
      />
      <OptionSheet
        title="Priority"
        {...getSheetState('priority')}
        options={priorityOptions.map(({ label, value: priority }) => ({
          label,
          checked: priority === ticket.priority,
          onSelect: () => saveChanges({ priority }),
        }))}
      />
      <AssigneeSheet
        {...getSheetState('assigneeId')}
        ticket={ticket}
        onSelect={(assigneeId) => saveChanges({ assigneeId })}
      />
    </>
  );
}
