import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { useResponse } from '../../workspace/queries/useResponse';
import { useWrite } from '../../workspace/queries/useWrite';
import { useHasPermission } from '../../workspace/useProfile';

export function StarButton({ deviceId }: { deviceId: string }): ReactElement | null {
  const isStarred = useResponse('listFavorites', {}).data?.items.some(({ id }) => id === deviceId);
  const write = useWrite(isStarred ? 'removeFavorite' : 'addFavorite');
  if (!useHasPermission('favorite.update')) return null;
  return (
    <IconButton
      icon={Star}
      label={isStarred ? 'Unstar' : 'Star'}
      filled={isStarred}
      disabled={write.isDisabled || write.isPending}
      onPress={() => write.submit({ deviceId })}
    />
  );
}
