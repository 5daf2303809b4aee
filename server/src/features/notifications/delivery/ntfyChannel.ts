import { ApiError, formatTargetLink, type Severity } from '@handrail/contract';
import { computeKeyedHash } from '../../../core/hashing';
import { publishToNtfy, type NtfyMessage } from '../../../core/ntfy';
import type { Services } from '../../../core/services';
import type { Channel, Message, Recipient } from './Channel';

/** ntfy's default, high and urgent priorities. */
const prioritiesBySeverity: Record<Severity, number> = { info: 3, warning: 4, critical: 5 };

// In code points. At 4 bytes each they fit ntfy's limit of 4,096 bytes, past which a message is an attachment.
const maxTitleLength = 200;
const maxBodyLength = 1000;

/** Has 128 bits that depend on `secretKey`, so neither guessing nor a database dump reveals it. */
export function deriveTopic(
  secretKey: string,
  { accountId, topicRevision }: Omit<Recipient, 'email'>,
): string {
  const hash = computeKeyedHash(secretKey, 'ntfyTopic', `${accountId}:${topicRevision}`);
  // Hexadecimal has no look-alike characters, for a person who types the topic on another device.
  return `handrail-${Buffer.from(hash, 'base64url').toString('hex', 0, 16)}`;
}

function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

function buildNtfyMessage(topic: string, message: Message): NtfyMessage {
  return {
    topic,
    title: truncateText(message.title, maxTitleLength),
    // ntfy replaces an empty message with "triggered".
    message: truncateText(message.body || message.title, maxBodyLength),
    priority: prioritiesBySeverity[message.severity],
    click: formatTargetLink(message),
  };
}

function createNotConfiguredError(): ApiError {
  return new ApiError(409, 'ntfyNotConfigured', 'This needs ntfy, and the workspace has no ntfy server');
}

export function createNtfyChannel({ settings: { ntfy, secretKey }, logger }: Services): Channel {
  return {
    unavailableError: ntfy ? null : createNotConfiguredError(),
    async sendMessage(recipient, message) {
      if (!ntfy) throw createNotConfiguredError();
      const ntfyMessage = buildNtfyMessage(deriveTopic(secretKey, recipient), message);
      const response = await publishToNtfy(ntfy, ntfyMessage).catch((err: unknown) => {
        logger.error({ err }, 'The ntfy server is unreachable');
        throw new ApiError(502, 'ntfyFailed', "The workspace can't reach its ntfy server");
      });
      if (response.ok) return;
      throw new ApiError(502, 'ntfyFailed', `The ntfy server refused it (code ${response.status})`);
    },
  };
}
