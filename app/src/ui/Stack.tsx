import type { ReactElement, ReactNode } from 'react';
import { View, type FlexStyle } from 'react-native';
import { spacing, useTheme, type Spacing } from './theme';

interface StackProps {
  direction?: 'column' | 'row';
  gap?: Spacing;
  /** `lg` is the screen margin. */
  padding?: Spacing;
  paddingHorizontal?: Spacing;
  paddingVertical?: Spacing;
  /** Defaults to `center` in a row and `stretch` in a column. */
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the parent's remaining space. */
  flex?: boolean;
  /** Uses the background colour of rows and bars. */
  surface?: boolean;
  children?: ReactNode;
}

export function Stack({
  direction = 'column',
  gap = 'none',
  padding = 'none',
  paddingHorizontal = padding,
  paddingVertical = padding,
  align = direction === 'row' ? 'center' : 'stretch',
  justify,
  wrap,
  flex,
  surface,
  children,
}: StackProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        flexDirection: direction,
        gap: spacing[gap],
        paddingHorizontal: spacing[paddingHorizontal],
        paddingVertical: spacing[paddingVertical],
        alignItems: align,
        justifyContent: justify,
        flexWrap: wrap ? 'wrap' : undefined,
        flex: flex ? 1 : undefined,
        backgroundColor: surface ? colors.surface : undefined,
      }}
    >
      {children}
    </View>
  );
}
