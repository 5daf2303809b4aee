import type { Role } from '@handrail/contract';
import { sql } from 'kysely';
import type { Database } from '../core/database/database';
import { isCodeUsable } from '../features/auth/codes';

export interface AccountSummary {
  id: string;
  email: string;
  name: string;
  role: Role;
  /** `code sent` waits for an invitation or a reset to be finished. With `no password`, that code is spent. */
  status: 'active' | 'disabled' | 'code sent' | 'no password';
  meshCentralUser: string | null;
  /** Null for every customer. */
  customers: string[] | null;
  phoneCount: number;
}

export function listAccounts(database: Database, now: Date): Promise<AccountSummary[]> {
  return database
    .selectFrom('accounts as a')
    .leftJoin('fleetUsers', 'fleetUsers.id', 'a.fleetUserId')
    .select([
      'a.id',
      'a.email',
      'a.name',
      'a.role',
      sql<AccountSummary['status']>`case
        when a.disabled_at is not null then 'disabled'
        when a.password_hash is not null then 'active'
        when exists (select from emailed_codes where account_id = a.id and ${isCodeUsable(now)}) then 'code sent'
        else 'no password' end`.as('status'),
      'fleetUsers.name as meshCentralUser',
      sql<string[] | null>`case when not a.has_all_customers then array(
        select c.name from account_customers s join customers c on c.id = s.customer_id
        where s.account_id = a.id order by c.name) end`.as('customers'),
      sql<number>`(select count(*)::integer from sessions where account_id = a.id and expires_at > ${now})`.as(
        'phoneCount',
      ),
    ])
    .orderBy('a.email')
    .execute();
}
