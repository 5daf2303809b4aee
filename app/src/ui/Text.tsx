import type { ReactElement } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type Tone } from './theme';

type TextVariant = 'largeTitle' | 'title' | 'headline' | 'body' | 'secondary' | 'label' | 'caption';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** `neutral` is the muted grey, and is the default for `secondary`, `label` and `caption`. */
  tone?: Tone;
  /** Monospaced at 12 points, for output and scripts. */
  mono?: boolean;
  /** Fixed-width digits, for figures that change or align. */
  tabular?: boolean;
  heading?: boolean;
  align?: 'left' | 'center' | 'right';
}

const defaultTones: Partial<Record<TextVariant, Tone>> = {
  secondary: 'neutral',
  label: 'neutral',
  caption: 'neutral',
};

export function Text({
  variant = 'body',
  tone = defaultTones[variant],
  mono,
  tabular,
  heading,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, tones } = useTheme();
  const isTitle = variant === 'largeTitle' || variant === 'title';
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': isTitle ? 1 : 2 })}
      maxFontSizeMultiplier={2}
      style={[
        styles.base,
        styles[variant],
        mono && monospaceStyle,
        tabular && styles.tabular,
        { color: tone ? tones[tone].color : colors.text, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

export const monospaceStyle = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: 12,
  lineHeight: 18,
};

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
});
