import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Separator } from './Separator';
import { Text } from './Text';
import { sizes, spacing, useTheme } from './theme';

interface SectionProps {
  title?: string;
  /** A text button after the title, such as "See all". */
  action?: ButtonProps;
  footer?: string;
  /** Direct children are separated by hairlines. */
  children: ReactNode;
}

/** A full-width band of rows. It includes the space above itself. */
export function Section({ title, action, footer, children }: SectionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ paddingTop: title ? spacing.sm : spacing.lg }}>
      {title ? (
        <View style={styles.header}>
          <Text variant="label" heading>
            {title}
          </Text>
          {action && <Button variant="plain" compact {...action} />}
        </View>
      ) : null}
      <View style={{ backgroundColor: colors.surface }}>
        {Children.map(Children.toArray(children), (child, index) => (
          <>
            <Separator inset={index > 0} />
            {child}
          </>
        ))}
        <Separator />
      </View>
      {footer ? (
        <Text variant="caption" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
