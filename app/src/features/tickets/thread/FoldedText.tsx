import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { spacing } from '../../../ui/theme';

/** `name` follows "Show" and "Hide". */
export function FoldedText({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <View style={styles.toggle}>
        <Button
          compact
          variant="plain"
          label={`${isExpanded ? 'Hide' : 'Show'} ${name}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  // The margins cancel the button's padding, so that its label aligns with the message.
  toggle: { alignSelf: 'flex-start', marginStart: -spacing.md, marginVertical: -spacing.sm },
});
