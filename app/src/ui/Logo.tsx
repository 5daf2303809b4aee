import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from './theme';

interface LogoProps {
  size?: number;
}

/** A stair handrail on two posts. Decorative: show the product's name beside it. */
export function Logo({ size = 56 }: LogoProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={tones.accent.color} />
        <Path
          d="M12 36h7l24-18h9M24 33v16M40 21v20"
          fill="none"
          stroke={colors.onTone}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
