import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { formatNumber } from './format';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';

interface SelectionBarProps {
  count: number;
  /** By default the last is a primary button and the rest are secondary. */
  actions: readonly ButtonProps[];
  onCancel: () => void;
}

/** The `footer` of a Screen during a multiple selection. */
export function SelectionBar({ count, actions, onCancel }: SelectionBarProps): ReactElement {
  return (
    <Stack direction="row" gap="sm" wrap>
      <View aria-live="polite" style={styles.count}>
        <IconButton icon={X} label="Cancel selection" tone="neutral" onPress={onCancel} />
        <Text variant="headline" tabular>
          {formatNumber(count)} selected
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === actions.length - 1 ? 'primary' : 'secondary'}
            compact
            grow
            {...action}
          />
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', marginStart: -spacing.md },
  actions: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
