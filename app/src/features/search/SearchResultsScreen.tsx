import type { Device } from '@handrail/contract';
import Search from 'lucide-react-native/icons/search';
import { useLayoutEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { DeviceList } from '../../records/DeviceList';
import { DeviceRow } from '../../records/DeviceRow';
import { RecordList } from '../../records/RecordList';
import { Screen } from '../../ui/Screen';
import type { ListQuery } from '../../workspace/queries/Query';
import { CachedLabel } from './CachedLabel';
import { describeDeviceMatch } from './describeDeviceMatch';
import { groupTitles } from './resultGroups';
import { ResultRow } from './ResultRow';
import { useAllMatches } from './useAllMatches';

export function SearchResultsScreen({ route, navigation }: ScreenProps<'SearchResults'>): ReactElement {
  const { kind, query } = route.params;
  const matches = useAllMatches(kind, query);
  useLayoutEffect(() => {
    navigation.setOptions({ title: `${groupTitles[kind]}: ${query}` });
  }, [navigation, kind, query]);

  const listProps = {
    header: <CachedLabel />,
    empty: { icon: Search, title: `No ${kind}s match “${query}”` },
  };
  if (kind === 'device') {
    return (
      <DeviceList
        {...listProps}
        query={matches as ListQuery<Device>}
        renderRow={(device, selectionProps) => (
          <DeviceRow device={device} {...describeDeviceMatch(device, query)} {...selectionProps} />
        )}
      />
    );
  }
  return (
    <Screen scroll={false}>
      <RecordList
        {...listProps}
        query={matches}
        renderRow={(record) => <ResultRow kind={kind} record={record} query={query} />}
      />
    </Screen>
  );
}
