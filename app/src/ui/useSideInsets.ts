import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that, in landscape, keeps content clear of the camera cutout and Android's navigation buttons. */
export function useSideInsets(): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left, paddingRight: right };
}
