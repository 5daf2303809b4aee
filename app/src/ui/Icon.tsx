import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type Tone } from './theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  size?: number;
  filled?: boolean;
}

/** Decorative, so hidden from screen readers: the adjacent text or the enclosing control has the label. */
export function Icon({ icon: Glyph, tone = 'neutral', color, size = 20, filled }: IconProps): ReactElement {
  const { tones } = useTheme();
  const strokeColor = color ?? tones[tone].color;
  return (
    <View aria-hidden>
      <Glyph size={size} color={strokeColor} fill={filled ? strokeColor : 'none'} />
    </View>
  );
}
