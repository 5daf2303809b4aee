import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { ContentColumn } from './ContentColumn';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing, useTheme, type Tone } from './theme';
import { useSideInsets } from './useSideInsets';

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: ButtonProps;
}

/** A full-width strip for a lasting condition. It pushes content down and does not pad for the status bar. */
export function Banner({ text, tone = 'neutral', icon, action }: BannerProps): ReactElement {
  const { tones } = useTheme();
  const sideInsets = useSideInsets();
  return (
    <View style={[sideInsets, { backgroundColor: tones[tone].tint }]}>
      <ContentColumn style={styles.banner}>
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <View aria-live="polite" style={styles.text}>
          <Text variant="label" tone={tone}>
            {text}
          </Text>
        </View>
        {action && <Button variant="plain" compact {...action} />}
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
