import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useCopyText } from '../../ports/useCopyText';
import { QueryStatus } from '../../records/QueryView';
import type { SegmentProps } from '../../records/SegmentProps';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { ValueRow } from '../../ui/ValueRow';
import { useResponse } from '../../workspace/queries/useResponse';
import { useWorkspace } from '../../workspace/Workspace';
import { SnapshotNotice } from './SnapshotNotice';

export function InventoryList({ device, header }: SegmentProps): ReactElement {
  const { refresh } = useWorkspace();
  const copyText = useCopyText();
  const query = useResponse('listInventory', { id: device.id });
  const items = query.data?.items ?? [];
  const categories = [...new Set(items.map(({ category }) => category))];

  return (
    <Screen onRefresh={refresh}>
      {header}
      <QueryStatus query={query} />
      <SnapshotNotice snapshot={query.data} />
      {query.data?.items.length === 0 && <EmptyState title="The device hasn't reported its inventory yet" />}
      {categories.map((category) => (
        <Section key={category} title={category}>
          {items
            .filter((item) => item.category === category)
            .map((item, index) => (
              <ValueRow
                key={index}
                label={item.label}
                value={item.value}
                icon={Copy}
                onPress={() => copyText(item.value, `${item.label} copied`)}
              />
            ))}
        </Section>
      ))}
    </Screen>
  );
}
