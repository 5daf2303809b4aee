import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { radii, spacing, useTheme, type Tone } from './theme';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  text?: string;
  icon?: IconComponent;
  tone?: Tone;
  action?: ButtonProps;
  /** One muted row, for an empty Section. */
  compact?: boolean;
}

export function EmptyState({
  title,
  text,
  icon,
  tone = 'neutral',
  action,
  compact,
}: EmptyStateProps): ReactElement {
  const { tones } = useTheme();
  if (compact) {
    return (
      <Stack direction="row" gap="md" padding="lg">
        {icon && <Icon icon={icon} tone={tone} size={22} />}
        <Stack flex>
          <Text tone="neutral">{title}</Text>
          {text ? <Text variant="secondary">{text}</Text> : null}
        </Stack>
        {action && <Button variant="secondary" compact {...action} />}
      </Stack>
    );
  }
  return (
    <View style={styles.container}>
      {icon && (
        <View style={[styles.icon, { backgroundColor: tones[tone].tint }]}>
          <Icon icon={icon} tone={tone} size={28} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="headline" align="center">
          {title}
        </Text>
        {text ? (
          <Text variant="secondary" align="center">
            {text}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: 56 },
  icon: { padding: spacing.lg, borderRadius: radii.pill },
  text: { gap: spacing.xs, width: '100%', maxWidth: 320 },
});
