import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { HeaderActions } from '../../navigation/HeaderActions';
import { useAppNavigation } from '../../navigation/routes';
import { NotificationRow } from '../../records/NotificationRow';
import { RecordList } from '../../records/RecordList';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { useRecords } from '../../workspace/queries/useRecords';
import { PermissionNotice } from './PermissionNotice';
import { UnreadBar } from './UnreadBar';

const noNotifications = {
  icon: Bell,
  title: 'No notifications',
  text: 'New alerts, ticket replies and the results of your jobs appear here.',
};

export function NotificationsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = useRecords('notification', {});
  const newest = query.data?.[0];
  return (
    <Screen scroll={false}>
      <HeaderActions>
        <Stack paddingHorizontal="xs">
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </Stack>
      </HeaderActions>
      <RecordList
        query={query}
        header={
          <>
            <PermissionNotice />
            {newest && <UnreadBar newestCreatedAt={newest.createdAt} />}
          </>
        }
        empty={noNotifications}
        renderRow={(notification) => <NotificationRow notification={notification} />}
      />
    </Screen>
  );
}
