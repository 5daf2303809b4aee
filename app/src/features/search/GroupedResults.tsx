import { minQueryLength } from '@handrail/contract';
import Search from 'lucide-react-native/icons/search';
import { Activity, memo, type ReactElement } from 'react';
import { QueryStatus } from '../../records/QueryView';
import { EmptyState } from '../../ui/EmptyState';
import { Skeleton } from '../../ui/Skeleton';
import { useServerQuery } from '../../workspace/queries/serverQuery';
import { useIsOnline } from '../../workspace/useWorkspaceStatus';
import { CachedLabel } from './CachedLabel';
import { appendServerResults, type ResultGroup } from './resultGroups';
import { ResultSection } from './ResultSection';
import { useStoredGroups } from './useStoredGroups';

interface MergedResultsProps {
  query: string;
  storedGroups: ResultGroup[];
}

const MergedResults = memo(function MergedResults({ query, storedGroups }: MergedResultsProps): ReactElement {
  const isOnline = useIsOnline();
  const { data, error, isLoading } = useServerQuery('search', { query });
  const groups = data ? appendServerResults(storedGroups, data) : storedGroups;
  const isEmpty = groups.length === 0;
  return (
    <>
      <CachedLabel />
      {groups.map((group) => (
        <ResultSection key={group.title} group={group} query={query} />
      ))}
      <QueryStatus query={{ data: groups, error, isLoading: isLoading && isEmpty }} />
      {isEmpty && (data || !isOnline) && (
        <EmptyState
          icon={Search}
          title={`No results for “${query}”`}
          text="Check the spelling, or try fewer words."
        />
      )}
    </>
  );
});

interface GroupedResultsProps {
  query: string;
  isVisible: boolean;
}

/** While hidden, it searches the phone and renders the rows, but sends no request. */
export const GroupedResults = memo(function GroupedResults({
  query,
  isVisible,
}: GroupedResultsProps): ReactElement {
  const storedGroups = useStoredGroups(query);
  const results = storedGroups ? (
    <MergedResults query={query} storedGroups={storedGroups} />
  ) : (
    isVisible && <Skeleton />
  );
  const prompt = (
    <EmptyState
      icon={Search}
      title="Search everything"
      text="Type two or more characters of a name, user, IP address, serial number, remote ID or ticket number."
    />
  );
  return (
    <Activity mode={isVisible ? 'visible' : 'hidden'}>
      {query.length >= minQueryLength ? results : prompt}
    </Activity>
  );
});
