import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { RowProps } from '../ui/Row';

export interface Selection {
  /** Null outside selection mode. */
  selectedIds: readonly string[] | null;
  setSelectedIds: (ids: readonly string[] | null) => void;
  /** A long press starts a selection; during one, a press toggles the row instead of opening it. */
  getRowProps: (id: string) => Partial<RowProps>;
}

export function useSelection(isEnabled: boolean): Selection {
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
  // A new handler in each render would render every row again.
  const [longPressHandlers] = useState(() => new Map<string, () => void>());

  const isSelecting = isEnabled && selectedIds !== null;

  // Android's Back ends a selection before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  function getLongPressHandler(id: string): () => void {
    const handler = longPressHandlers.get(id) ?? (() => setSelectedIds([id]));
    longPressHandlers.set(id, handler);
    return handler;
  }

  function getRowProps(id: string): Partial<RowProps> {
    if (!isEnabled) return {};
    if (!selectedIds) return { onLongPress: getLongPressHandler(id) };
    const selected = selectedIds.includes(id);
    return {
      selected,
      onPress: () =>
        setSelectedIds(selected ? selectedIds.filter((other) => other !== id) : [...selectedIds, id]),
    };
  }

  return { selectedIds: isEnabled ? selectedIds : null, setSelectedIds, getRowProps };
}
