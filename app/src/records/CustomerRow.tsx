import type { Customer } from '@handrail/contract';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { memo, type ReactElement } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { Row, type RowProps } from '../ui/Row';
import { formatCount } from '../ui/format';
import { StatusLabel } from '../ui/StatusLabel';

export const CustomerRow = memo(function CustomerRow({
  customer,
  ...rowProps
}: { customer: Customer } & Partial<RowProps>): ReactElement {
  const navigation = useAppNavigation();
  const worstStatus = (['critical', 'warning'] as const).find((status) => customer.deviceCounts[status] > 0);
  return (
    <Row
      icon={Briefcase}
      title={customer.name}
      subtitle={formatCount(customer.deviceCount, 'device')}
      trailing={
        worstStatus && (
          <StatusLabel label={`${customer.deviceCounts[worstStatus]} ${worstStatus}`} tone={worstStatus} />
        )
      }
      onPress={() => navigation.navigate('Customer', { id: customer.id })}
      {...rowProps}
    />
  );
});
