import { intersection } from 'es-toolkit';
import { loadViewerLookup } from '../../core/access/listViewerIds';
import type { Database } from '../../core/database/database';
import type { NotificationEvent } from './NotificationEvent';

async function listAdminIds(database: Database): Promise<string[]> {
  const admins = await database
    .selectFrom('accounts')
    .select('id')
    .where('role', '=', 'admin')
    .where('disabledAt', 'is', null)
    .execute();
  return admins.map(({ id }) => id);
}

/** The events of each account id, in their given order. */
export async function groupByRecipient(
  database: Database,
  events: NotificationEvent[],
): Promise<Map<string, NotificationEvent[]>> {
  const scopes = events.flatMap(({ scope }) => scope ?? []);
  const listViewers = await loadViewerLookup(database, scopes);
  const adminIds = scopes.length < events.length ? await listAdminIds(database) : [];

  const eventsByAccountId = new Map<string, NotificationEvent[]>();
  for (const event of events) {
    const viewerIds = event.scope ? listViewers(event.scope) : adminIds;
    for (const accountId of event.accountIds ? intersection(viewerIds, event.accountIds) : viewerIds) {
      const accountEvents = eventsByAccountId.get(accountId) ?? [];
      accountEvents.push(event);
      eventsByAccountId.set(accountId, accountEvents);
    }
  }
  return eventsByAccountId;
}
