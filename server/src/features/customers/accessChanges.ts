import { difference } from 'es-toolkit';
import { isAnyOf } from '../../core/database/isAnyOf';
import type { Database } from '../../core/database/database';

export interface AudienceChange {
  /** What the accounts see, such as "the tickets of Northwind". */
  subject: string;
  previousIds: string[];
  currentIds: string[];
}

const nameListFormat = new Intl.ListFormat('en-GB');

/** The accounts that may see at least one device of the group. */
export async function listGroupViewerIds(database: Database, groupId: string): Promise<string[]> {
  const viewers = await database
    .selectFrom('groupAccess')
    .select('accountId')
    .where('groupId', '=', groupId)
    .union(
      database
        .selectFrom('deviceAccess')
        .innerJoin('devices', 'devices.id', 'deviceAccess.deviceId')
        .select('accountId')
        .where('devices.groupId', '=', groupId),
    )
    .execute();
  return viewers.map(({ accountId }) => accountId);
}

/** One sentence for each set of people who gain or lose sight of a subject. */
export async function describeAccessChanges(
  database: Database,
  changes: AudienceChange[],
): Promise<string[]> {
  const accountIds = changes.flatMap(({ previousIds, currentIds }) => [...previousIds, ...currentIds]);
  const accounts = await database
    .selectFrom('accounts')
    .select(['id', 'name'])
    .where(isAnyOf('id', accountIds))
    .orderBy('name')
    .execute();

  function describeEffect(ids: string[], effect: string): string[] {
    const names = accounts.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
    return names.length > 0 ? [`${nameListFormat.format(names)} ${effect}.`] : [];
  }

  return changes.flatMap(({ subject, previousIds, currentIds }) => [
    ...describeEffect(difference(currentIds, previousIds), `will now see ${subject}`),
    ...describeEffect(difference(previousIds, currentIds), `will no longer see ${subject}`),
  ]);
}
