import type { Script } from '@handrail/contract';
import type { ReactElement } from 'react';
import { formatSystems, shellLabels } from '../../records/scriptLabels';
import { formatDuration } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ValueRow } from '../../ui/ValueRow';

/** A script, for the people who may not edit it. */
export function ScriptDetails({ script }: { script: Script }): ReactElement {
  return (
    <>
      <Stack surface padding="lg" gap="xs">
        <Text variant="title" heading>
          {script.name}
        </Text>
        {script.description ? <Text variant="secondary">{script.description}</Text> : null}
      </Stack>
      <Section>
        <ValueRow label="Systems" value={formatSystems(script)} />
        <ValueRow label="Shell" value={shellLabels[script.shell]} />
        <ValueRow label="Time limit" value={formatDuration(script.timeoutSeconds * 1000)} />
        <ValueRow label="Destructive" value={script.destructive ? 'Yes' : 'No'} />
      </Section>
      {script.parameters.length > 0 && (
        <Section title="Parameters">
          {script.parameters.map(({ name, label, defaultValue }) => (
            <Row key={name} title={label} subtitle={name} trailing={defaultValue} />
          ))}
        </Section>
      )}
      <Section title="Script text">
        <Stack padding="lg">
          <Text mono selectable>
            {script.source.trimEnd()}
          </Text>
        </Stack>
      </Section>
    </>
  );
}
