import { use, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { RowContent, rowStyle, type RowContentProps } from './RowContent';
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
  const backgroundColor = selected ? tones.accent.tint : colors.surface;
  const bodyStyle = [rowStyle, control ? styles.besideControl : { backgroundColor }];

  const body =
    onPress || onLongPress ? (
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
        style={({ pressed }) => [bodyStyle, pressed && { backgroundColor: colors.fill }]}
      >
        <RowContent {...contentProps} disabled={disabled} />
      </Pressable>
    ) : (
      <View accessible style={bodyStyle}>
        <RowContent {...contentProps} />
      </View>
    );

  if (!control) return body;
  return (
    <View style={[styles.withControl, { backgroundColor }]}>
      {body}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  withControl: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
  besideControl: { flex: 1 },
});
