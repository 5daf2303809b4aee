import type { Alert } from '@handrail/contract';
import type { ReactElement } from 'react';
import { useDateFormatter } from '../../ui/dateFormatter';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function AlertComments({ comments }: Pick<Alert, 'comments'>): ReactElement {
  const { formatDateTime } = useDateFormatter();
  return (
    <Section title="Activity">
      {comments.length === 0 && <EmptyState compact title="No comments yet" />}
      {comments.map(({ id, authorId, authorName, body, createdAt }) => (
        <Stack key={id} gap="xs" paddingHorizontal="lg" paddingVertical="md">
          <Text selectable>{body}</Text>
          <Text variant="caption">
            {authorId ? `${authorName} · ${formatDateTime(createdAt)}` : formatDateTime(createdAt)}
          </Text>
        </Stack>
      ))}
    </Section>
  );
}
