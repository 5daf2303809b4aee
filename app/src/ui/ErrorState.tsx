import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  /** One row, for use inside a Section. */
  compact?: boolean;
}

export function ErrorState({ message, onRetry, compact }: ErrorStateProps): ReactElement {
  return (
    <View role="alert" aria-live="polite">
      <EmptyState
        icon={CircleAlert}
        tone="critical"
        {...(compact ? { title: message } : { title: "Couldn't load this", text: message })}
        action={{ label: 'Retry', onPress: onRetry }}
        compact={compact}
      />
    </View>
  );
}
