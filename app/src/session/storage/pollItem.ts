import { timestampSchema } from '@handrail/contract';
import { z } from 'zod';
import type { Ports } from '../../ports/Ports';
import { parseJson } from './parseJson';

const pollItemSchema = z.object({
  workspaceHost: z.string(),
  pollToken: z.string(),
  /** On the phone's clock, which may differ from the server's. */
  expiresAt: timestampSchema,
});

/**
 * All that is readable while the session is locked. Sign-in writes it last and sign-out deletes it first, so a
 * session exists exactly when this item does.
 */
export type PollItem = z.output<typeof pollItemSchema>;

export async function readPollItem({ secureStore }: Pick<Ports, 'secureStore'>): Promise<PollItem | null> {
  return parseJson(pollItemSchema, await secureStore.readItem('poll'));
}
