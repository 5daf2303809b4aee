import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from './Dot';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { opacities, sizes, spacing, useTheme, type Tone } from './theme';
import { useIsLargeText } from './useIsLargeText';

export interface RowContentProps {
  title: string;
  /** A string is shown as a muted second line. */
  subtitle?: ReactNode;
  icon?: IconComponent;
  iconTone?: Tone;
  /** A string is shown muted. Must not be interactive: see Row's `control`. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** Pass false, not undefined, for read rows, so that their titles align with unread ones. */
  unread?: boolean;
  /** When defined, the row is a checkbox of a multiple selection. */
  selected?: boolean;
  destructive?: boolean;
  /** Dims the title and icon. The subtitle stays readable, because it often gives the reason. */
  disabled?: boolean;
  /** The line limit of `title` and `subtitle`, 2 by default. Zero means no limit. */
  maxLines?: number;
}

export const { rowStyle } = StyleSheet.create({
  rowStyle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});

/** The children of a view that has `rowStyle`. */
export function RowContent({
  title,
  subtitle,
  icon,
  iconTone,
  trailing,
  chevron,
  unread,
  selected,
  destructive,
  disabled,
  maxLines = 2,
}: RowContentProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const numberOfLines = isLargeText || maxLines === 0 ? undefined : maxLines;
  const titleTone = destructive ? 'critical' : undefined;
  const trailingNode =
    typeof trailing === 'string' ? (
      <Text variant="secondary" align={isLargeText ? undefined : 'right'}>
        {trailing}
      </Text>
    ) : (
      trailing
    );

  return (
    <>
      {unread !== undefined && (
        <View style={styles.unread}>{unread && <Dot tone="accent" label="Unread" />}</View>
      )}
      {selected === undefined ? (
        icon && (
          <Icon
            icon={icon}
            tone={titleTone ?? iconTone}
            color={disabled ? colors.outline : undefined}
            size={22}
          />
        )
      ) : (
        <Icon icon={selected ? CircleCheck : Circle} tone={selected ? 'accent' : 'neutral'} size={22} />
      )}
      <View style={styles.text}>
        <Text
          variant={unread ? 'headline' : 'body'}
          tone={titleTone}
          numberOfLines={numberOfLines}
          style={disabled && styles.disabled}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="secondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {isLargeText && trailingNode ? <View style={styles.trailingBelow}>{trailingNode}</View> : null}
      </View>
      {!isLargeText && trailingNode ? <View style={styles.trailing}>{trailingNode}</View> : null}
      {chevron && selected === undefined && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color={colors.outline} size={18} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unread: { width: spacing.sm, marginHorizontal: -spacing.xs },
  text: { flex: 1 },
  disabled: { opacity: opacities.disabled },
  trailing: { maxWidth: '45%', alignItems: 'flex-end' },
  trailingBelow: { alignItems: 'flex-start', paddingTop: spacing.xs },
  chevron: { marginHorizontal: -spacing.xs },
});
