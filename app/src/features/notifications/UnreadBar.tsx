import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useWrite } from '../../workspace/queries/useWrite';
import { useHasPermission } from '../../workspace/useProfile';
import { formatUnreadCount, useUnreadCount } from './useUnreadCount';

/** "Mark all read" leaves out notifications after `newestCreatedAt`, which the person has not been shown. */
export function UnreadBar({ newestCreatedAt }: { newestCreatedAt: string }): ReactElement {
  const unreadCount = useUnreadCount();
  const canMarkRead = useHasPermission('notification.update');
  const markAllRead = useWrite('markNotificationsRead');
  return (
    <Stack direction="row" justify="space-between" paddingHorizontal="xs" wrap>
      <Stack padding="md">
        <Text variant="label">
          {unreadCount === 0 ? 'All read' : `${formatUnreadCount(unreadCount)} unread`}
        </Text>
      </Stack>
      {canMarkRead && (
        <Button
          label="Mark all read"
          variant="plain"
          compact
          loading={markAllRead.isPending}
          disabled={markAllRead.isDisabled || unreadCount === 0}
          onPress={() => markAllRead.submit({ createdUntil: newestCreatedAt })}
        />
      )}
    </Stack>
  );
}
