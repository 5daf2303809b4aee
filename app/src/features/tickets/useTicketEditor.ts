import type { EndpointInput, Ticket } from '@handrail/contract';
import { useState } from 'react';
import type { SheetProps } from '../../ui/Sheet';
import { useWrite } from '../../workspace/queries/useWrite';

type TicketChanges = Omit<EndpointInput<'updateTicket'>, 'id' | 'version'>;
export type SheetState = Pick<SheetProps, 'visible' | 'onClose'>;

interface TicketEditor {
  openSheet: (field: keyof TicketChanges) => void;
  getSheetState: (field: keyof TicketChanges) => SheetState;
  saveChanges: (changes: TicketChanges) => void;
  isDisabled: boolean;
  errorMessage: string | undefined;
}

/** A change carries the version that was on screen when its sheet opened, because a sheet hides later refreshes. */
export function useTicketEditor(ticket: Ticket): TicketEditor {
  const [openField, setOpenField] = useState<keyof TicketChanges>();
  const [version, setVersion] = useState(ticket.version);
  const update = useWrite('updateTicket', { showsErrorInline: true });
  return {
    openSheet(field) {
      update.clearError();
      setVersion(ticket.version);
      setOpenField(field);
    },
    getSheetState: (field) => ({ visible: field === openField, onClose: () => setOpenField(undefined) }),
    saveChanges: (changes) => update.submit({ id: ticket.id, version, ...changes }),
    isDisabled: update.isDisabled || update.isPending,
    errorMessage: update.errorMessage,
  };
}
