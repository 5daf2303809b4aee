import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { useTheme } from './theme';

/** FlashList throws on a layout event that arrives after its row was removed, as by a filter. This drops it. */
export function ListCell({
  index,
  onLayout,
  style,
  ...viewProps
}: ViewProps & { index: number }): ReactElement {
  const { colors } = useTheme();
  const list = useFlashListContext();

  function forwardLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return (
    <View {...viewProps} style={[style, { backgroundColor: colors.surface }]} onLayout={forwardLayout} />
  );
}
