import { memo, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { Section } from '../../ui/Section';
import { useStoreQuery } from '../../workspace/queries/useStoreQuery';
import type { ResultGroup } from './resultGroups';
import { ResultRow } from './ResultRow';

interface ResultSectionProps {
  group: ResultGroup;
  query: string;
}

export const ResultSection = memo(function ResultSection({ group, query }: ResultSectionProps): ReactElement {
  const { title, kind, records } = group;
  const navigation = useAppNavigation();
  // The rows are fixed, but what they show follows the store.
  const ids = records.map(({ id }) => id);
  const current = useStoreQuery([kind, 'ids', ids], (store) => store.getRecords(kind, ids));
  return (
    <Section
      title={title}
      action={{
        label: 'See all',
        accessibilityLabel: `See all ${kind}s`,
        onPress: () => navigation.navigate('SearchResults', { kind, query }),
      }}
    >
      {records.map((record) => (
        <ResultRow
          key={record.id}
          kind={kind}
          record={current.data?.find(({ id }) => id === record.id) ?? record}
          query={query}
        />
      ))}
    </Section>
  );
});
