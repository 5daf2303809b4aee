import type { Generated } from 'kysely';

export interface SearchTables {
  accessRevisions: { accountId: string; accessVersion: string; revision: Generated<number> };
}
