import type { ScriptSummary } from '@handrail/contract';
import FileCode from 'lucide-react-native/icons/file-code';
import type { ReactElement } from 'react';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { formatSystems, shellLabels } from './scriptLabels';

export function ScriptRow({ script, onPress }: { script: ScriptSummary; onPress: () => void }): ReactElement {
  return (
    <Row
      chevron
      icon={FileCode}
      title={script.name}
      subtitle={
        <Text variant="secondary">
          {formatSystems(script)} · {shellLabels[script.shell]}
          {script.destructive && (
            <>
              {' · '}
              <Text variant="secondary" tone="warning">
                Destructive
              </Text>
            </>
          )}
        </Text>
      }
      onPress={onPress}
    />
  );
}
