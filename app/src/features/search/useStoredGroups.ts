import { minQueryLength, recordKinds, searchGroupSize } from '@handrail/contract';
import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '../../workspace/Workspace';
import { groupTitles, type ResultGroup } from './resultGroups';

const noGroups: ResultGroup[] = [];

/** The phone's matches. They are not searched again when the store gains records, because rows would move. */
export function useStoredGroups(query: string): ResultGroup[] | undefined {
  const { store } = useWorkspace();
  const { data, isError } = useQuery({
    queryKey: ['store', 'search', query],
    async queryFn() {
      const groups = recordKinds.map(async (kind) => ({
        title: groupTitles[kind],
        kind,
        records: await store.searchRecords(kind, query, searchGroupSize),
      }));
      return (await Promise.all(groups)).filter(({ records }) => records.length > 0);
    },
    enabled: query.length >= minQueryLength,
    staleTime: Infinity,
    gcTime: 0,
  });
  return isError ? noGroups : data;
}
