import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { RowContent, rowStyle, type RowContentProps } from './RowContent';
import { useTheme } from './theme';

interface ChoiceRowProps extends Pick<
  RowContentProps,
  'title' | 'subtitle' | 'icon' | 'iconTone' | 'trailing'
> {
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

const checkSize = 20;

/** One option of a single choice. */
export function ChoiceRow({ checked, onPress, disabled, ...contentProps }: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="radio"
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [rowStyle, { backgroundColor: pressed ? colors.fill : colors.surface }]}
    >
      <RowContent {...contentProps} disabled={disabled} maxLines={0} />
      <View style={styles.check}>{checked && <Icon icon={Check} tone="accent" size={checkSize} />}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  check: { width: checkSize },
});
