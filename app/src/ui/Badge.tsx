import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { radii, spacing, useTheme, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon icon={icon} tone={tone} size={13} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A column parent stretches this container instead of the badge.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
});
