import type { ActionKey, ServiceItem, ServiceState } from '@handrail/contract';
import type { ReactElement } from 'react';
import type { SegmentProps } from '../../records/SegmentProps';
import type { SheetOption } from '../../ui/OptionSheet';
import { Row } from '../../ui/Row';
import { StatusLabel } from '../../ui/StatusLabel';
import type { Tone } from '../../ui/theme';
import { useResponse } from '../../workspace/queries/useResponse';
import { SnapshotList } from './SnapshotList';
import { useActionOptions } from './useActionOptions';
import { useRowMenu } from './useRowMenu';

const states: Record<ServiceState, { label: string; tone: Tone; actionKeys: ActionKey[] }> = {
  running: { label: 'Running', tone: 'positive', actionKeys: ['restartService', 'stopService'] },
  stopped: { label: 'Stopped', tone: 'neutral', actionKeys: ['startService'] },
  unknown: {
    label: 'Unknown',
    tone: 'neutral',
    actionKeys: ['startService', 'restartService', 'stopService'],
  },
};

interface ServiceListProps extends SegmentProps {
  watches: {
    isWatched: (service: ServiceItem) => boolean;
    listOptions: (service: ServiceItem) => SheetOption[];
  };
}

function getFilterText({ name, displayName, state, startType }: ServiceItem): string {
  return [name, displayName, state, startType].join(' ');
}

export function ServiceList({ device, header, watches }: ServiceListProps): ReactElement {
  const query = useResponse('listServices', { id: device.id });
  const listActionOptions = useActionOptions(device.id);
  const menu = useRowMenu();

  function renderRow(service: ServiceItem): ReactElement {
    const { actionKeys, ...status } = states[service.state];
    const title = service.displayName ?? service.name;
    const isWatched = watches.isWatched(service);
    const tone = isWatched && service.state === 'stopped' ? 'critical' : status.tone;
    const details = [title !== service.name && service.name, service.startType, isWatched && 'Watched'];
    const options = [
      ...listActionOptions(actionKeys, { serviceName: service.name }),
      ...watches.listOptions(service),
    ];
    return (
      <Row
        title={title}
        subtitle={details.filter(Boolean).join(' · ') || undefined}
        trailing={<StatusLabel label={status.label} tone={tone} />}
        onPress={menu.getPressHandler(title, options)}
      />
    );
  }

  return (
    <>
      <SnapshotList
        query={query}
        itemsName="services"
        getFilterText={getFilterText}
        header={header}
        renderRow={renderRow}
      />
      {menu.sheet}
    </>
  );
}
