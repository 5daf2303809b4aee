import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { radii, spacing, useTheme, type Tone } from './theme';

interface NoticeProps {
  tone?: Tone;
  /** Replaces the tone's icon. */
  icon?: IconComponent;
  title?: string;
  text: string;
  /** By default only the first is a primary button. */
  actions?: readonly ButtonProps[];
}

const toneIcons: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  critical: CircleAlert,
};

/** An inline card for guidance or an error. It has no margin. */
export function Notice({
  tone = 'neutral',
  icon = toneIcons[tone],
  title,
  text,
  actions = [],
}: NoticeProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: tones[tone].tint }]}>
      <Stack direction="row" align="flex-start" gap="sm">
        <Icon icon={icon} tone={tone} />
        <View
          accessible
          role={tone === 'critical' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.text}
        >
          {title ? <Text variant="headline">{title}</Text> : null}
          <Text variant="secondary" style={{ color: colors.text }}>
            {text}
          </Text>
        </View>
      </Stack>
      {actions.length > 0 && (
        <Stack direction="row" gap="sm" wrap>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              variant={index === 0 ? 'primary' : 'surface'}
              compact
              grow
              {...action}
            />
          ))}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md, borderRadius: radii.control },
  text: { flex: 1, gap: 2 },
});
