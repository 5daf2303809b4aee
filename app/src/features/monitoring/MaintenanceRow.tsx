import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { listQuietOptions } from '../../records/quietOptions';
import { Badge } from '../../ui/Badge';
import { useDateFormatter } from '../../ui/dateFormatter';
import { OptionSheet } from '../../ui/OptionSheet';
import { Row } from '../../ui/Row';
import { useWrite } from '../../workspace/queries/useWrite';
import { useHasPermission } from '../../workspace/useProfile';

interface MaintenanceRowProps {
  endpoint: 'updateDeviceMaintenance' | 'updateCustomerMaintenance';
  id: string;
  maintenanceUntil: string | null;
}

export function MaintenanceRow({ endpoint, id, maintenanceUntil }: MaintenanceRowProps): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const canUpdate = useHasPermission('maintenance.update');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const update = useWrite(endpoint);
  return (
    <>
      <Row
        icon={Wrench}
        title="Maintenance"
        subtitle={maintenanceUntil && `Alerts paused until ${formatDateTime(maintenanceUntil)}`}
        trailing={maintenanceUntil ? <Badge label="On" tone="warning" /> : 'Off'}
        chevron={canUpdate}
        disabled={canUpdate && (update.isDisabled || update.isPending)}
        onPress={canUpdate ? () => setIsSheetVisible(true) : undefined}
      />
      <OptionSheet
        title="Pause alerts for"
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={listQuietOptions(
          (minutes) => update.submit({ id, minutes }),
          maintenanceUntil ? 'End maintenance' : undefined,
        )}
      />
    </>
  );
}
