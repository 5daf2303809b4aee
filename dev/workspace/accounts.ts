import { randomBytes } from 'node:crypto';
import { roles, type Role } from '@handrail/contract';
import type { Database } from '../../server/src/core/database/database';
import { hashPassword } from '../../server/src/features/auth/passwords';

export interface AccountOptions {
  role: Role;
  email?: string;
  name?: string;
  /** The sign-in name of the linked fleet user. Defaults to the role's name; null leaves the account unlinked. */
  fleetUserName?: string | null;
  /** Limits the account to these customers. By default it has all. */
  customerIds?: string[];
}

export interface Account {
  id: string;
  role: Role;
  email: string;
  name: string;
}

export interface Credentials {
  role: Role;
  email: string;
  password: string;
}

const namesByRole: Record<Role, string> = {
  admin: 'Alex Admin',
  technician: 'Taylor Technician',
  helpdesk: 'Harper Helpdesk',
  viewer: 'Val Viewer',
};

function getRoleEmail(role: Role): string {
  return `${role}@handrail.example`;
}

export function generatePassword(): string {
  return randomBytes(15).toString('base64url');
}

/** The fleet must be imported first, so that its users and customers exist. */
export function insertAccount(
  database: Database,
  options: AccountOptions,
  passwordHash: string | null,
): Promise<Account> {
  const { role, customerIds } = options;
  const { email = getRoleEmail(role), name = namesByRole[role], fleetUserName = role } = options;
  return database.transaction().execute(async (transaction) => {
    const fleetUser = fleetUserName
      ? await transaction
          .selectFrom('fleetUsers')
          .select('id')
          .where('name', '=', fleetUserName)
          .executeTakeFirstOrThrow(() => new Error(`No imported fleet user is named "${fleetUserName}"`))
      : null;
    const account = await transaction
      .insertInto('accounts')
      .values({ email, name, role, passwordHash, hasAllCustomers: !customerIds, fleetUserId: fleetUser?.id })
      .returning(['id', 'role', 'email', 'name'])
      .executeTakeFirstOrThrow();
    for (const customerId of customerIds ?? []) {
      await transaction
        .insertInto('accountCustomers')
        .values({ accountId: account.id, customerId })
        .execute();
    }
    return account;
  });
}

/** Helpdesk is limited to the customer of the first device group: Northwind, in the simulated fleet. */
export async function insertRoleAccounts(
  database: Database,
  passwordHash: string | null,
): Promise<Record<Role, Account>> {
  const firstGroups = await database
    .selectFrom('deviceGroups')
    .select('customerId')
    .orderBy('id')
    .limit(1)
    .execute();
  const customerIds = firstGroups.map(({ customerId }) => customerId);
  return {
    admin: await insertAccount(database, { role: 'admin' }, passwordHash),
    technician: await insertAccount(database, { role: 'technician' }, passwordHash),
    helpdesk: await insertAccount(database, { role: 'helpdesk', customerIds }, passwordHash),
    viewer: await insertAccount(database, { role: 'viewer' }, passwordHash),
  };
}

/** Gives each account of `insertRoleAccounts` a new random password. */
export function resetRolePasswords(database: Database): Promise<Credentials[]> {
  return Promise.all(
    roles.map(async (role) => {
      const email = getRoleEmail(role);
      const password = generatePassword();
      const passwordHash = await hashPassword(password);
      await database.updateTable('accounts').set({ passwordHash }).where('email', '=', email).execute();
      return { role, email, password };
    }),
  );
}
