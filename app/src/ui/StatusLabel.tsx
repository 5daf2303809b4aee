import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from './Dot';
import { Text } from './Text';
import type { Tone } from './theme';

interface StatusLabelProps {
  label: string;
  tone: Tone;
}

export function StatusLabel({ label, tone }: StatusLabelProps): ReactElement {
  return (
    <View style={styles.status}>
      <Dot tone={tone} />
      <Text variant="secondary" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { fontWeight: '500' },
});
