import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { formatNumber } from './format';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { monospaceStyle, Text } from './Text';
import { radii, sizes, spacing, useTheme } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  /** Keeps `label` for screen readers only, for a composer whose placeholder says the same. */
  hideLabel?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** Monospaced, with autocorrection off. */
  mono?: boolean;
  /** Masks the text and adds a button that reveals it. */
  secure?: boolean;
  /** Shows a character count. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export const verbatimInputProps = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  mono,
  secure,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;
  const validBorderColor = isFocused ? tones.accent.color : colors.outline;
  const borderColor = error ? tones.critical.color : validBorderColor;
  const backgroundColor = inputProps.editable === false ? colors.fill : colors.surface;
  const message = error || hint;

  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, { borderColor, backgroundColor }]}>
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          secureTextEntry={secure && !isRevealed}
          {...(mono || secure ? verbatimInputProps : undefined)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.text },
            inputProps.multiline && styles.multiline,
            inputProps.multiline && !hideLabel && styles.textArea,
            mono && monospaceStyle,
          ]}
        />
        {secure && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            tone="neutral"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {message || characterLimit ? (
        <Stack direction="row" align="flex-start" gap="md">
          <Stack flex>
            <Text variant="caption" role={error ? 'alert' : undefined} tone={error ? 'critical' : 'neutral'}>
              {message}
            </Text>
          </Stack>
          {characterLimit ? (
            <Text variant="caption" tabular tone={characterCount > characterLimit ? 'critical' : 'neutral'}>
              {formatNumber(characterCount)} / {formatNumber(characterLimit)}
            </Text>
          ) : null}
        </Stack>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radii.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.row - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    fontSize: 16,
  },
  // A composer is pinned above the keyboard, where a small phone has room for five lines.
  multiline: { maxHeight: 124, textAlignVertical: 'top' },
  textArea: { minHeight: 88, maxHeight: 220 },
});
