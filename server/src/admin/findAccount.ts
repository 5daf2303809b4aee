import type { Selectable } from 'kysely';
import type { Database, Tables } from '../core/database/database';

type AccountRow = Selectable<Tables['accounts']>;

export function findAccount(database: Database, email: string): Promise<AccountRow> {
  return database
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow(
      () => new Error(`No account has the address ${email}. "list" shows the accounts.`),
    );
}
