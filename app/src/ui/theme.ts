import { createContext, use } from 'react';

export type Tone = 'neutral' | 'accent' | 'positive' | 'warning' | 'critical';

export interface Theme {
  isDark: boolean;
  colors: {
    background: string;
    surface: string;
    fill: string;
    separator: string;
    outline: string;
    text: string;
    muted: string;
    /** Text and icons on a background in a tone's `color`. */
    onTone: string;
    scrim: string;
  };
  /** `color` is for text and icons, `graphic` for dots, bars and lines, and `tint` for backgrounds. */
  tones: Record<Tone, { color: string; graphic: string; tint: string }>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F3F4F6',
    surface: '#FFFFFF',
    fill: '#E9EBEF',
    separator: '#DADDE3',
    outline: '#848C99',
    text: '#12151A',
    muted: '#565E6C',
    onTone: '#FFFFFF',
    scrim: '#0B0D1073',
  },
  tones: {
    neutral: { color: '#565E6C', graphic: '#848C99', tint: '#E9EBEF' },
    accent: { color: '#1D55D0', graphic: '#1D55D0', tint: '#E2EAFC' },
    positive: { color: '#146C3A', graphic: '#1A9150', tint: '#DFF3E6' },
    warning: { color: '#8A5200', graphic: '#C67A00', tint: '#FDF0D5' },
    critical: { color: '#BC2222', graphic: '#DC3030', tint: '#FCE6E5' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0B0D10',
    surface: '#16191E',
    fill: '#242932',
    separator: '#2B313B',
    outline: '#667080',
    text: '#F1F3F6',
    muted: '#9FA8B6',
    onTone: '#0B0D10',
    scrim: '#000000A6',
  },
  tones: {
    neutral: { color: '#9FA8B6', graphic: '#7B8594', tint: '#242932' },
    accent: { color: '#7FAAFF', graphic: '#7FAAFF', tint: '#1B2944' },
    positive: { color: '#55CF8A', graphic: '#3FBF78', tint: '#152F22' },
    warning: { color: '#F2B544', graphic: '#F2B544', tint: '#332812' },
    critical: { color: '#FF8580', graphic: '#F8625C', tint: '#3B1D1E' },
  },
};

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { badge: 6, control: 10, sheet: 16, pill: 999 } as const;

export const sizes = { touchTarget: 44, row: 48, contentWidth: 720 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

/** Provided once, by App, so that all components change theme in the same render. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
