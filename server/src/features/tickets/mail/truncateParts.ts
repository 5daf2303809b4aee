import { Readable } from 'node:stream';
import mailsplit, { type MimeNode, type SplitterChunk } from '@zone-eu/mailsplit';
import { range } from 'es-toolkit';
import { maxBodyBytesByPartType } from './limits';

const chunkBytes = 16 * 1024;

function classifyPart({
  contentType,
  disposition,
}: Pick<MimeNode, 'contentType' | 'disposition'>): keyof typeof maxBodyBytesByPartType {
  if (disposition === 'attachment') return 'other';
  if (contentType === 'text/html') return 'html';
  return contentType === 'text/plain' ? 'plain' : 'other';
}

/** Keeps every part's headers and only the start of the bodies, because mailparser decodes each body whole. */
export async function truncateParts(
  rawMessage: Buffer,
): Promise<{ source: Buffer; isTextTruncated: boolean }> {
  const chunks = range(0, rawMessage.length, chunkBytes).map((offset) =>
    rawMessage.subarray(offset, offset + chunkBytes),
  );
  const splitter: AsyncIterable<SplitterChunk> = Readable.from(chunks).pipe(new mailsplit.Splitter());
  const remainingBytes = { ...maxBodyBytesByPartType };
  const keptChunks: Buffer[] = [];
  let isTextTruncated = false;

  for await (const chunk of splitter) {
    if (chunk.type !== 'body') {
      keptChunks.push(chunk.type === 'node' ? chunk.getHeaders() : chunk.value);
      continue;
    }
    const partType = classifyPart(chunk.node);
    if (remainingBytes[partType] > 0) keptChunks.push(chunk.value);
    else isTextTruncated ||= partType !== 'other';
    remainingBytes[partType] -= chunk.value.length;
  }
  return { source: Buffer.concat(keptChunks), isTextTruncated };
}
