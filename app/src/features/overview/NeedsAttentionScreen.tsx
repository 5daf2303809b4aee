import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { DeviceList } from '../../records/DeviceList';
import { usePagedResponse } from '../../workspace/queries/usePagedResponse';

export function NeedsAttentionScreen(): ReactElement {
  return (
    <DeviceList
      query={usePagedResponse('listAttentionDevices', {})}
      empty={{ icon: CircleCheck, tone: 'positive', title: 'No device needs attention' }}
    />
  );
}
