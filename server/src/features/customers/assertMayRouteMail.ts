import { domainToASCII } from 'node:url';
import type { CustomerSettings } from '@handrail/contract';
import type { Actor } from '../../core/access/Actor';
import { createValidationError } from '../../core/errors';

type Senders = Pick<CustomerSettings, 'contacts' | 'mailDomains'>;

/**
 * All customers share one mailbox, so a new domain or outside address could capture the mail of a customer
 * that the actor may not see.
 */
export function assertMayRouteMail(
  actor: Actor,
  current: Senders,
  { contacts = [], mailDomains = [] }: Partial<Senders>,
): void {
  if (actor.hasWholeWorkspace) return;
  const currentDomains = current.mailDomains.map(domainToASCII);
  const isRoutedHere = (email: string): boolean =>
    current.contacts.some((contact) => contact.email === email) ||
    currentDomains.some((domain) => email.endsWith(`@${domain}`));

  const domainIndex = mailDomains.findIndex((domain) => !currentDomains.includes(domainToASCII(domain)));
  if (domainIndex >= 0) {
    const message = 'Only an admin of every customer can add a domain';
    throw createValidationError({ field: `mailDomains.${domainIndex}`, message });
  }
  const contactIndex = contacts.findIndex(({ email }) => email && !isRoutedHere(email));
  if (contactIndex >= 0) {
    const message = "Only an admin of every customer can add an address outside this customer's domains";
    throw createValidationError({ field: `contacts.${contactIndex}.email`, message });
  }
}
