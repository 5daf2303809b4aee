import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Dot } from './Dot';
import { formatNumber } from './format';
import { Stack } from './Stack';
import { Text } from './Text';
import { radii, sizes, spacing, useTheme, type Tone } from './theme';

interface CountTileProps {
  label: string;
  count: number;
  tone: Tone;
  onPress: () => void;
}

/** Tiles share the width of a `<Stack direction="row" wrap>` inside a Section. Four fit at 320 points. */
export function CountTile({ label, count, tone, onPress }: CountTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={`${formatNumber(count)} ${label}`}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, { backgroundColor: pressed ? colors.fill : colors.surface }]}
    >
      <Text variant="title" tabular tone={count === 0 ? 'neutral' : undefined}>
        {formatNumber(count)}
      </Text>
      <Stack direction="row" gap="xs">
        <Dot tone={tone} />
        <Text variant="caption">{label}</Text>
      </Stack>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
