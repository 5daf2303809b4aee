import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes } from './theme';

/** Full width on a phone, and a centred column on a tablet or in landscape. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
});
