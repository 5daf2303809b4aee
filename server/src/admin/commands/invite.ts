import { emailSchema } from '@handrail/contract';
import { recordAudit } from '../../core/audit';
import { assertCanSendMail } from '../../core/mail';
import { createAccount, type CustomerScope } from '../../features/accounts/saveAccount';
import { saveCode, sendCode, type CodeServices } from '../../features/auth/codes';
import { readSettings } from '../../settings';
import { describeError } from '../../startup/errors';
import { getCodeServices, type AdminContext } from '../context';
import { findCustomerIds, findFleetUser, loadFleetUsers, suggestName, type FleetUserRow } from '../directory';
import { listAccounts, type AccountSummary } from '../listAccounts';
import { printError, printLine } from '../output';
import type { AccountOptions } from './accounts';

interface InviteOptions extends AccountOptions {
  all?: true;
  dryRun?: true;
}

interface Invitee {
  email: string;
  fleetUser: FleetUserRow | null;
}

function parseAddress(text: string | null): string | undefined {
  return emailSchema.safeParse(text).data;
}

function selectOneInvitee(users: FleetUserRow[], person: string, link: string | undefined): Invitee {
  const typedEmail = parseAddress(person);
  const isFleetUser = !typedEmail || users.some((user) => parseAddress(user.email) === typedEmail);
  const fleetUser = link !== undefined || isFleetUser ? findFleetUser(users, link ?? person) : null;
  const email = typedEmail ?? parseAddress(fleetUser?.email ?? null);
  if (!email)
    throw new Error(`${person} has no address in MeshCentral. Run "invite ADDRESS --link ${person}".`);
  return { email, fleetUser };
}

function getSkipReason(user: FleetUserRow, users: FleetUserRow[], accounts: AccountSummary[]): string | null {
  const email = parseAddress(user.email);
  if (user.locked) return 'is locked in MeshCentral';
  // Often a customer's employee with access to their own computer, who would see all of that customer's tickets.
  if (!user.hasDeviceGroup) return 'is in no device group';
  if (users.some((other) => other !== user && parseAddress(other.email) === email)) {
    return 'shares an address with another MeshCentral user';
  }
  const account = accounts.find(
    (candidate) => candidate.email === email || candidate.meshCentralUser === user.name,
  );
  const isRepeatable = account?.status === 'no password' && account.email === email;
  return account && !isRepeatable ? `has the account ${account.email} (${account.status})` : null;
}

function selectAllInvitees(allUsers: FleetUserRow[], accounts: AccountSummary[]): Invitee[] {
  const serviceAccountName = readSettings(['meshCentral']).meshCentral.username.toLowerCase();
  const users = allUsers.filter(({ name }) => name.toLowerCase() !== serviceAccountName);
  return users.flatMap((fleetUser) => {
    const email = parseAddress(fleetUser.email);
    const skipReason = email ? getSkipReason(fleetUser, users, accounts) : 'has no address in MeshCentral';
    if (email && !skipReason) return { email, fleetUser };
    printLine(`Skipped ${fleetUser.name}, who ${skipReason}.`);
    return [];
  });
}

async function sendInvitation(services: CodeServices, account: { id: string; email: string }): Promise<void> {
  const codeRow = await sendCode(services, account, 'invitation');
  await services.database.transaction().execute(async (transaction) => {
    await saveCode(transaction, codeRow);
    await recordAudit(transaction, {
      actorId: null,
      action: 'account.invite',
      targetType: 'account',
      targetId: account.id,
    });
  });
}

async function inviteNewPerson(
  services: CodeServices,
  { email, fleetUser }: Invitee,
  { name = suggestName(email, fleetUser), role = 'technician', dryRun }: InviteOptions,
  customers: CustomerScope,
): Promise<void> {
  const link = fleetUser ? `linked to ${fleetUser.name}` : 'with no devices until you run "link"';
  if (dryRun) return printLine(`Would invite ${email} as ${role}, ${link}.`);

  const fields = { email, name, role, customers, fleetUserId: fleetUser?.id ?? null };
  await sendInvitation(services, { id: await createAccount(services.database, fields, null), email });
  printLine(`Invited ${email} as ${role}, ${link}.`);
}

async function repeatInvitation(
  services: CodeServices,
  account: AccountSummary,
  options: InviteOptions,
): Promise<void> {
  const { all, dryRun, ...accountOptions } = options;
  if (account.status === 'disabled') throw new Error('The account is disabled. Run "enable" first.');
  // A mailbox alone must never open an account that is in use.
  if (account.status === 'active')
    throw new Error('The account already has a password. Use "reset-password".');
  if (!all && Object.keys(accountOptions).length > 0) {
    throw new Error('The account exists. Change it with "set" or "link", and invite it without options.');
  }
  if (dryRun) return printLine(`Would invite ${account.email} again, still as ${account.role}.`);

  await sendInvitation(services, account);
  printLine(`Invited ${account.email} again, still as ${account.role}.`);
}

export async function runInvite(
  context: AdminContext,
  person: string | undefined,
  options: InviteOptions,
): Promise<void> {
  if (Boolean(person) === Boolean(options.all)) throw new Error('Name one person, or use --all');
  const services = await getCodeServices(context);
  await assertCanSendMail(services);

  const users = await loadFleetUsers(context);
  const customers = options.customers ? await findCustomerIds(context, options.customers) : 'all';
  const accounts = await listAccounts(services.database, context.clock.getTime());
  const invitees = person
    ? [selectOneInvitee(users, person, options.link)]
    : selectAllInvitees(users, accounts);
  for (const invitee of invitees) {
    const account = accounts.find(({ email }) => email === invitee.email);
    try {
      if (account) await repeatInvitation(services, account, options);
      else await inviteNewPerson(services, invitee, options, customers);
    } catch (error) {
      printError(`${invitee.email} was not invited. ${describeError(error)}`);
    }
  }
}
