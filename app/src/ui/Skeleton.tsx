import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Separator } from './Separator';
import { Stack } from './Stack';
import { radii, useTheme } from './theme';

interface SkeletonProps {
  rowCount?: number;
}

const titleWidths = ['55%', '70%', '45%', '62%'] as const;

/** Placeholder rows, shown while nothing is stored. */
export function Skeleton({ rowCount = 6 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const shapeStyle = { backgroundColor: colors.fill, borderRadius: radii.badge };
  return (
    <View accessible role="progressbar" aria-label="Loading" style={{ backgroundColor: colors.surface }}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index}>
          {index > 0 && <Separator inset />}
          <Stack direction="row" gap="md" padding="lg">
            <View style={[shapeStyle, styles.icon]} />
            <Stack flex gap="sm">
              <View style={[shapeStyle, styles.title, { width: titleWidths[index % titleWidths.length] }]} />
              <View style={[shapeStyle, styles.subtitle]} />
            </Stack>
          </Stack>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 22, height: 22 },
  title: { height: 12 },
  subtitle: { width: '32%', height: 10 },
});
