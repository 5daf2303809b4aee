import { setTimeout as delay } from 'node:timers/promises';
import type { EndpointInput } from '@handrail/contract';
import type { SendMailOptions } from 'nodemailer';
import { composeMail } from '../../../../dev/workspace/composeMail';
import { receiveMail } from '../../../src/features/tickets/mail/receiveMail';
import type { Workspace } from '../workspace';

export const requesterEmail = 'dana@northwind.example';

/** A Northwind ticket that the technician creates. */
export async function createTestTicket(
  workspace: Workspace,
  fields: Partial<EndpointInput<'createTicket'>> = {},
) {
  const { customerId } = await workspace.findDevice('SRV-DC-01');
  return workspace.technician.createTicket({
    customerId,
    subject: 'Cannot print',
    requesterEmail,
    ...fields,
  });
}

export async function addNorthwindDomain(workspace: Workspace) {
  const { customerId } = await workspace.findDevice('SRV-DC-01');
  await workspace.admin.updateCustomer({ id: customerId, mailDomains: ['northwind.example'] });
}

export function composeRequesterMail(fields: SendMailOptions = {}) {
  return composeMail({
    from: `Dana Whitfield <${requesterEmail}>`,
    subject: 'Cannot print',
    text: 'Nothing comes out.',
    ...fields,
  });
}

/** Hands a mail to the server as the mailbox would, and returns the most recently updated ticket. */
export async function deliverMail(workspace: Workspace, fields: SendMailOptions = {}) {
  await receiveMail(workspace.services, await composeRequesterMail(fields));
  return (await workspace.admin.listTickets({ limit: 1 })).items[0]!;
}

/** Newest first. */
export async function listThread({ admin }: Workspace, { id }: { id: string }) {
  return (await admin.listTicketMessages({ ticketId: id })).items;
}

/** Replies as the admin, and returns the mail once the thread shows it as sent. */
export async function replyAndWait(workspace: Workspace, ticket: { id: string }, body = 'Please try again.') {
  await workspace.admin.createTicketMessage({ ticketId: ticket.id, kind: 'reply', body });
  while ((await listThread(workspace, ticket))[0]!.deliveryState !== 'sent') await delay(50);
  return workspace.mailSink.messages.at(-1)!;
}
