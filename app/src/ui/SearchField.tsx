import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { radii, sizes, spacing, useTheme } from './theme';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'maxLength' | 'onSubmitEditing'
> {
  /** For screen readers, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, value, onChangeText, ...inputProps }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon icon={Search} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton icon={CircleX} label="Clear text" tone="neutral" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderRadius: radii.control,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, padding: spacing.sm, fontSize: 16 },
});
