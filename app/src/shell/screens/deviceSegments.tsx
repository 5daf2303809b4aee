import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ComponentType, ReactElement } from 'react';
import { DeviceAlerts } from '../../features/alerts/DeviceAlerts';
import { DeviceLinks } from '../../features/devices/DeviceLinks';
import { InventoryList } from '../../features/devices/InventoryList';
import { ServiceList } from '../../features/devices/ServiceList';
import { SoftwareList } from '../../features/devices/SoftwareList';
import { DeviceMonitoring } from '../../features/monitoring/DeviceMonitoring';
import { useServiceWatches } from '../../features/monitoring/useServiceWatches';
import { NoteList } from '../../features/notes/NoteList';
import { DeviceHealth } from '../../features/readings/DeviceHealth';
import { RemoteIdSection } from '../../features/remote/RemoteIdSection';
import type { DeviceSegment } from '../../navigation/routes';
import { JobRow } from '../../records/JobRow';
import { RecordList } from '../../records/RecordList';
import type { SegmentProps } from '../../records/SegmentProps';
import { Screen } from '../../ui/Screen';
import { useRecords } from '../../workspace/queries/useRecords';
import { useWorkspace } from '../../workspace/Workspace';

function HealthSegment({ device, header }: SegmentProps): ReactElement {
  return (
    <Screen onRefresh={useWorkspace().refresh}>
      {header}
      <DeviceAlerts deviceId={device.id} />
      <DeviceHealth device={device}>
        <DeviceLinks device={device} />
      </DeviceHealth>
      <DeviceMonitoring device={device} />
      <RemoteIdSection device={device} />
    </Screen>
  );
}

function ServicesSegment(props: SegmentProps): ReactElement {
  return <ServiceList {...props} watches={useServiceWatches(props.device.id)} />;
}

function JobsSegment({ device, header }: SegmentProps): ReactElement {
  return (
    <Screen scroll={false}>
      <RecordList
        query={useRecords('job', { deviceId: device.id })}
        header={header}
        empty={{
          icon: SquareTerminal,
          title: 'No jobs yet',
          text: 'Actions run on this device appear here.',
        }}
        renderRow={(job) => <JobRow job={job} subtitle={job.authorName} />}
      />
    </Screen>
  );
}

export const deviceSegments: { value: DeviceSegment; label: string; Content: ComponentType<SegmentProps> }[] =
  [
    { value: 'health', label: 'Health', Content: HealthSegment },
    { value: 'inventory', label: 'Inventory', Content: InventoryList },
    { value: 'software', label: 'Software', Content: SoftwareList },
    { value: 'services', label: 'Services', Content: ServicesSegment },
    { value: 'notes', label: 'Notes', Content: NoteList },
    { value: 'jobs', label: 'Jobs', Content: JobsSegment },
  ];
