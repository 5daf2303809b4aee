import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';
import { describeError } from '../workspace/describeError';
import type { Query } from '../workspace/queries/Query';
import { useConnection } from '../workspace/useWorkspaceStatus';
import { useWorkspace } from '../workspace/Workspace';

interface QueryStatusProps<Data> {
  query: Query<Data>;
  /** One row high, for use inside a Section. */
  compact?: boolean;
}

/** The loading, error or offline state of a query. Nothing when it has current data. */
export function QueryStatus({ query, compact }: QueryStatusProps<unknown>): ReactElement | null {
  const { refresh } = useWorkspace();
  const connection = useConnection();
  const hasData = query.data !== undefined;

  if (query.isLoading) return <Skeleton rowCount={compact ? 1 : undefined} />;
  // While offline, the banner already gives the cause.
  if (query.error && connection === 'online') {
    return (
      <ErrorState
        message={describeError(query.error)}
        onRetry={() => void refresh()}
        compact={compact || hasData}
      />
    );
  }
  if (hasData) return null;
  return (
    <EmptyState
      icon={CloudOff}
      title="Not stored on this phone"
      text="It will load when you're back online."
      compact={compact}
    />
  );
}

interface QueryViewProps<Data> extends QueryStatusProps<Data> {
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, compact, children }: QueryViewProps<Data>): ReactElement {
  return (
    <>
      <QueryStatus query={query} compact={compact} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}
