import type { Role } from '@handrail/contract';
import { violatesConstraint } from '../../core/database/database';
import { assertCanSendMail } from '../../core/mail';
import { createAccount, updateAccount, type AccountFields } from '../../features/accounts/saveAccount';
import { hashPassword } from '../../features/auth/passwords';
import type { AdminContext } from '../context';
import { findCustomerIds, findFleetUser, loadFleetUsers, suggestName, type FleetUserRow } from '../directory';
import { findAccount } from '../findAccount';
import { printLine } from '../output';
import { readPassword } from '../readPassword';

export interface AccountOptions {
  name?: string;
  role?: Role;
  customers?: string[];
  link?: string;
}

interface SetOptions extends Omit<AccountOptions, 'link'> {
  allCustomers?: true;
  email?: string;
  requireCode?: boolean;
}

function explainDuplicateEmail(error: unknown): never {
  throw violatesConstraint(error, 'accounts_email_key')
    ? new Error('An account already has that address')
    : error;
}

function printLink(email: string, fleetUser: FleetUserRow | null): void {
  if (!fleetUser) return printLine(`${email} sees no devices until "link" gives it a MeshCentral user.`);
  printLine(`Linked ${email} to the MeshCentral user ${fleetUser.name}.`);
  if (fleetUser.locked) printLine('That user is locked in MeshCentral, so the account sees nothing.');
  if (fleetUser.hasSecondFactor) {
    printLine('That user has a second factor, so signing in needs an e-mailed code, and so SMTP_URL.');
  }
}

export async function runCreate(
  context: AdminContext,
  email: string,
  options: AccountOptions,
): Promise<void> {
  const database = await context.getDatabase();
  const fleetUser =
    options.link === undefined ? null : findFleetUser(await loadFleetUsers(context), options.link);
  const otherAccount = await database.selectFrom('accounts').select('id').limit(1).executeTakeFirst();
  const fields: AccountFields = {
    email,
    name: options.name ?? suggestName(email, fleetUser),
    role: options.role ?? (otherAccount ? 'technician' : 'admin'),
    customers: options.customers ? await findCustomerIds(context, options.customers) : 'all',
    fleetUserId: fleetUser?.id ?? null,
  };
  await createAccount(database, fields, await hashPassword(await readPassword())).catch(
    explainDuplicateEmail,
  );
  printLine(`Created ${email} with the role ${fields.role}.`);
  printLink(email, fleetUser);
}

export async function runLink(context: AdminContext, email: string, user: string | undefined): Promise<void> {
  const database = await context.getDatabase();
  const { id } = await findAccount(database, email);
  const fleetUser = findFleetUser(await loadFleetUsers(context), user ?? email);
  await updateAccount(database, { accountId: id, actorId: null }, { fleetUserId: fleetUser.id });
  printLink(email, fleetUser);
}

export async function runUnlink(context: AdminContext, email: string): Promise<void> {
  const database = await context.getDatabase();
  const { id } = await findAccount(database, email);
  await updateAccount(database, { accountId: id, actorId: null }, { fleetUserId: null });
  printLink(email, null);
}

export async function runSet(context: AdminContext, email: string, options: SetOptions): Promise<void> {
  if (Object.keys(options).length === 0)
    throw new Error('Name what to change. "set --help" lists the options.');
  const { customers, allCustomers, requireCode, ...fields } = options;
  const database = await context.getDatabase();
  const { id } = await findAccount(database, email);
  if (requireCode) await assertCanSendMail({ ...context, mailer: await context.getMailer() });

  const changes: Partial<AccountFields> = { ...fields, requiresCode: requireCode };
  if (customers) changes.customers = await findCustomerIds(context, customers);
  if (allCustomers) changes.customers = 'all';
  await updateAccount(database, { accountId: id, actorId: null }, changes).catch(explainDuplicateEmail);
  printLine(`Updated ${email}.`);
}
