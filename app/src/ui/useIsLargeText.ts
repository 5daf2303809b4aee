import { useWindowDimensions } from 'react-native';

const largeFontScale = 1.4;

/** True when the system's text size is too large for side-by-side text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= largeFontScale;
}
