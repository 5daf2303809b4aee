import type { Role, TicketPriority, TicketStatus } from '@handrail/contract';
import type { NewMessageRow } from '../../server/src/features/tickets/messageRows';
import { contacts } from './seedContacts';

export type PastMessage = Pick<
  NewMessageRow,
  'kind' | 'body' | 'quotedText' | 'attachmentNames' | 'deliveryError'
>;

export interface PastTicket {
  subject: string;
  status: TicketStatus;
  priority?: TicketPriority;
  ageHours: number;
  requester: { name: string; email: string };
  /** Also the author of the replies and notes. */
  assignee?: Role;
  deviceName?: string;
  messages: PastMessage[];
}

/** Oldest first. */
export const pastTickets: PastTicket[] = [
  {
    subject: 'Order portal shows a certificate warning',
    status: 'closed',
    priority: 'urgent',
    ageHours: 410,
    requester: contacts.omar,
    assignee: 'technician',
    deviceName: 'SRV-WEB-01',
    messages: [
      { kind: 'incoming', body: 'Two customers called to say that the portal is "not secure".' },
      {
        kind: 'note',
        body: 'The certificate was renewed, but nginx was never reloaded. Added a deploy hook.',
      },
      { kind: 'reply', body: 'The warning is gone, and future renewals will now apply by themselves.' },
    ],
  },
  {
    subject: 'Front desk PC is very slow in the mornings',
    status: 'resolved',
    ageHours: 78,
    requester: contacts.dana,
    assignee: 'helpdesk',
    deviceName: 'FRONTDESK-02',
    messages: [
      { kind: 'incoming', body: 'It takes ten minutes before I can open anything.' },
      {
        kind: 'reply',
        body: 'Windows was indexing the shared mailbox. I have stopped that; tell me if it returns.',
      },
    ],
  },
  {
    subject: 'Laptop and accounts for a new paralegal',
    status: 'pending',
    priority: 'low',
    ageHours: 52,
    requester: contacts.priya,
    assignee: 'admin',
    messages: [
      {
        kind: 'incoming',
        body: 'She starts in two weeks. The form is attached.',
        attachmentNames: ['Starter form.pdf'],
      },
      { kind: 'reply', body: 'The laptop is ordered. Which case folders should she be able to open?' },
    ],
  },
  {
    subject: 'Monatsexport bricht ab',
    status: 'open',
    ageHours: 27,
    requester: contacts.jonas,
    assignee: 'technician',
    deviceName: 'SRV-SQL-01',
    messages: [
      { kind: 'incoming', body: 'Der Export bleibt seit gestern bei 80 % stehen.\n\nViele Grüße\nJonas' },
      {
        kind: 'reply',
        body: 'The export is running out of memory. May I restart it at noon?',
        deliveryError: 'It came back: 552 5.2.2 Mailbox full',
      },
    ],
  },
  {
    subject: 'Cannot save scans to the shared drive',
    status: 'new',
    priority: 'high',
    ageHours: 4,
    requester: contacts.louis,
    deviceName: 'SRV-FILES-01',
    messages: [
      {
        kind: 'incoming',
        body: 'The scanner says "not enough space", and we have a filing due tomorrow.',
        attachmentNames: ['IMG_2041.jpg'],
      },
    ],
  },
  {
    subject: 'Shipping labels are not printing',
    status: 'open',
    priority: 'urgent',
    ageHours: 2,
    requester: contacts.omar,
    assignee: 'technician',
    deviceName: 'SRV-PRINT-01',
    messages: [
      { kind: 'incoming', body: 'Nothing comes out of the label printer, and the courier comes at four.' },
      { kind: 'reply', body: 'Looking now. Do the office printers still work?' },
      { kind: 'note', body: 'Probably the Print Spooler again. No reboot during dispatch hours.' },
      {
        kind: 'incoming',
        body: 'No, Dana cannot print either.',
        quotedText: '> Looking now. Do the office printers still work?',
      },
    ],
  },
  {
    subject: 'Locked out of my work e-mail',
    status: 'new',
    ageHours: 1,
    requester: { name: 'Mei Tanaka', email: 'mei.tanaka@mail.example' },
    messages: [
      { kind: 'incoming', body: 'This is Mei from Northwind sales, writing from my private address.' },
    ],
  },
];
