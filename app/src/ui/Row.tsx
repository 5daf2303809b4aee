import { use, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { RowContent, type RowContentProps } from './RowContent';
import { SwipeActionContext } from './SwipeActionContext';
import { spacing, useTheme } from './theme';

export interface RowProps extends RowContentProps {
  onPress?: () => void;
  onLongPress?: () => void;
  /** A trailing control, such as an IconButton, outside the pressable area. */
  control?: ReactNode;
}

export function Row({ onPress, onLongPress, disabled, control, ...contentProps }: RowProps): ReactElement {
  const { colors, tones } = useTheme();
  const swipeAction = use(SwipeActionContext);
  const { selected } = contentProps;
  return (
    <View style={[styles.row, { backgroundColor: selected ? tones.accent.tint : colors.surface }]}>
      {onPress || onLongPress ? (
        <Pressable
          role={selected === undefined ? 'button' : 'checkbox'}
          aria-checked={selected}
          accessibilityActions={
            swipeAction ? [{ name: swipeAction.label, label: swipeAction.label }] : undefined
          }
          onAccessibilityAction={() => swipeAction?.onAction()}
          disabled={disabled || swipeAction?.isSwiping}
          onPress={onPress}
          onLongPress={onLongPress}
          style={({ pressed }) => [styles.body, pressed && { backgroundColor: colors.fill }]}
        >
          <RowContent {...contentProps} disabled={disabled} />
        </Pressable>
      ) : (
        <View accessible style={styles.body}>
          <RowContent {...contentProps} />
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1 },
  control: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
});
