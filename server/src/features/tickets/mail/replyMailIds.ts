import { isAnyOf } from '../../../core/database/isAnyOf';
import type { Database } from '../../../core/database/database';
import { computeKeyedHash } from '../../../core/hashing';
import { buildMailId } from '../../../core/mail';

export interface ReplyReference {
  id: string;
  ticketId: string;
  createdAt: string;
}

const replyIdPattern = /(?<=<reply\.)[1-9]\d{0,17}(?=\.[\da-f]{32}@)/g;
const maxCandidateCount = 100;

/** `createdAt` keeps the result unique when a restored database hands out an id again. */
function buildLocalPart(secretKey: string, { id, createdAt }: ReplyReference): string {
  const signature = computeKeyedHash(secretKey, 'replyMailId', `${id} ${createdAt}`);
  return `reply.${id}.${Buffer.from(signature, 'base64url').toString('hex', 0, 16)}`;
}

/** A reply's Message-ID. It cannot be guessed, so a mail that cites it comes from someone who saw the reply. */
export function buildReplyMailId(secretKey: string, reply: ReplyReference, fromAddress: string): string {
  return buildMailId(buildLocalPart(secretKey, reply), fromAddress);
}

/** Checks only the form of `mailId`, not its signature. */
export function isReplyMailId(mailId: string): boolean {
  return mailId.search(replyIdPattern) >= 0;
}

/** The newest reply whose genuine Message-ID occurs in `text`. */
export async function findCitedReply(
  database: Database,
  secretKey: string,
  text: string,
): Promise<ReplyReference | undefined> {
  const candidates = await database
    .selectFrom('ticketMessages')
    .select(['id', 'ticketId', 'createdAt'])
    .where(isAnyOf('id', text.match(replyIdPattern)?.slice(-maxCandidateCount) ?? []))
    .orderBy('id', 'desc')
    .execute();
  return candidates.find((reply) => text.includes(`<${buildLocalPart(secretKey, reply)}@`));
}
