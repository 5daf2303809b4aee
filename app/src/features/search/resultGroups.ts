import {
  recordKinds,
  searchGroupSize,
  type RecordKind,
  type RecordsByKind,
  type SearchResults,
} from '@handrail/contract';

export const groupTitles: Record<RecordKind, string> = {
  device: 'Devices',
  customer: 'Customers',
  alert: 'Alerts',
  ticket: 'Tickets',
  job: 'Jobs',
  notification: 'Notifications',
};

export interface ResultGroup {
  title: string;
  kind: RecordKind;
  records: RecordsByKind[RecordKind][];
}

function listAdditions<Item extends { id: string }>(
  shown: readonly Item[],
  fetched: readonly Item[],
): Item[] {
  const shownIds = new Set(shown.map(({ id }) => id));
  return fetched.filter(({ id }) => !shownIds.has(id));
}

/** Adds the matches that only the server has below the last stored row, so that no row moves under a thumb. */
export function appendServerResults(
  storedGroups: readonly ResultGroup[],
  results: SearchResults,
): ResultGroup[] {
  const groups = [...storedGroups];
  for (const kind of recordKinds) {
    const index = storedGroups.findIndex((group) => group.kind === kind);
    const shown = storedGroups[index]?.records ?? [];
    const additions = listAdditions(shown, results[`${kind}s`].items).slice(
      0,
      searchGroupSize - shown.length,
    );
    if (additions.length === 0) continue;

    const title = groupTitles[kind];
    if (index < 0) groups.push({ title, kind, records: additions });
    else if (index === storedGroups.length - 1)
      groups[index] = { title, kind, records: [...shown, ...additions] };
    else groups.push({ title: `More ${kind}s`, kind, records: additions });
  }
  return groups;
}
