import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/Stack';

/** `name` follows "Show" and "Hide". */
export function FoldedText({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Stack align="flex-start">
        <Button
          compact
          variant="secondary"
          label={`${isExpanded ? 'Hide' : 'Show'} ${name}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Stack>
      {isExpanded && children}
    </>
  );
}
