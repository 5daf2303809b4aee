import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import { domainToASCII } from 'node:url';
import { maxTicketMessageLength, maxTicketSubjectLength } from '@handrail/contract';
import { simpleParser, type ParsedMail } from 'mailparser';
import { redactCodes } from '../../auth/codes';
import { cleanLine, cleanText } from '../cleanText';
import { classifyMail, hasFailedDmarc, type MailOrigin } from './classifyMail';
import { extractText } from './extractText';
import { maxAttachmentCount, maxMailBytes, maxReferenceCount } from './limits';
import { splitQuotedText } from './splitQuotedText';
import { truncateParts } from './truncateParts';

export interface IncomingMail {
  /** Equal for two copies of one mail. */
  fingerprint: string;
  origin: MailOrigin;
  /** The mail server found that the domain in From did not send the mail. */
  mayBeForged: boolean;
  replyToEmail: string | null;
  subject: string;
  /** The Message-IDs in the References and In-Reply-To headers. */
  references: string[];
  /** The columns of the mail's row in a thread. */
  message: {
    mailId: string | null;
    email: string | null;
    senderName: string | null;
    body: string;
    quotedText: string | null;
    attachmentNames: string[];
    isTruncated: boolean;
  };
}

const maxNameLength = 200;
const fingerprintedBodyBytes = 1024 * 1024;
/** Printable ASCII only, because a stored Message-ID goes back out in a reply's headers. */
const mailIdPattern = /<[!-;=?-~]{1,500}>/g;
const addressPattern = /^([\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]{1,64})@([^@\s]{1,189})$/u;

function listMailIds(...headers: (string | string[] | undefined)[]): string[] {
  return headers.flat().join(' ').match(mailIdPattern) ?? [];
}

function normalizeAddress(address = ''): string | null {
  const [, localPart, domain = ''] = addressPattern.exec(address.toLowerCase()) ?? [];
  const asciiDomain = domainToASCII(domain);
  return asciiDomain ? `${localPart}@${asciiDomain}` : null;
}

/**
 * Two deliveries of one mail differ in their trace headers, and some devices reuse one Message-ID for all mail.
 * Without a Message-ID, only the trace headers tell two mails with the same text apart.
 */
function computeFingerprint(rawMessage: Buffer, mail?: ParsedMail): string {
  const hash = createHash('sha256');
  if (!mail?.messageId) return hash.update(rawMessage).digest('base64url');
  const bodyOffset = Math.max(0, rawMessage.indexOf('\r\n\r\n'));
  const identity = mail.headerLines.filter(({ key }) =>
    ['message-id', 'from', 'date', 'subject'].includes(key),
  );
  return hash
    .update(identity.map(({ line }) => line).join('\n'))
    .update(rawMessage.subarray(bodyOffset, bodyOffset + fingerprintedBodyBytes))
    .digest('base64url');
}

/** Stands for a message that cannot be read, so that an admin learns of it. `description` helps to find it. */
export function buildUnreadableMail(fingerprint: string, description: string): IncomingMail {
  return {
    fingerprint,
    origin: { type: 'person' },
    mayBeForged: false,
    replyToEmail: null,
    subject: 'Unreadable e-mail',
    references: [],
    message: {
      mailId: null,
      email: null,
      senderName: 'Handrail',
      body: `An e-mail could not be read. It is still in the support mailbox.\n\n${description}`,
      quotedText: null,
      attachmentNames: [],
      isTruncated: false,
    },
  };
}

function convertMail(rawMessage: Buffer, mail: ParsedMail, isTextTruncated: boolean): IncomingMail {
  const sender = mail.from?.value[0];
  const { text, isTruncated } = extractText(mail);
  const { body, quotedText } = splitQuotedText(redactCodes(text));
  const references = listMailIds(mail.references, mail.inReplyTo).slice(-maxReferenceCount);
  return {
    fingerprint: computeFingerprint(rawMessage, mail),
    origin: classifyMail(mail, references),
    mayBeForged: hasFailedDmarc(mail),
    replyToEmail: normalizeAddress(mail.replyTo?.value[0]?.address),
    subject: cleanLine(mail.subject ?? '', maxTicketSubjectLength) || '(No subject)',
    references,
    message: {
      mailId: listMailIds(mail.messageId)[0] ?? null,
      email: normalizeAddress(sender?.address),
      senderName: cleanLine(sender?.name ?? '', maxNameLength) || null,
      body: cleanText(body, maxTicketMessageLength),
      quotedText: cleanText(quotedText, maxTicketMessageLength) || null,
      attachmentNames: mail.attachments
        .slice(0, maxAttachmentCount)
        .map(({ filename, contentType }) => cleanLine(filename ?? `Unnamed (${contentType})`, maxNameLength)),
      isTruncated:
        isTruncated ||
        isTextTruncated ||
        rawMessage.length >= maxMailBytes ||
        mail.attachments.length > maxAttachmentCount ||
        Math.max(body.length, quotedText.length) > maxTicketMessageLength,
    },
  };
}

/** Never rejects, and every text in the result is bounded and storable. */
export async function parseMail(wholeMessage: Buffer): Promise<IncomingMail> {
  const rawMessage = wholeMessage.subarray(0, maxMailBytes);
  try {
    const { source, isTextTruncated } = await truncateParts(rawMessage);
    const mail = await simpleParser(source, {
      skipHtmlToText: true,
      skipImageLinks: true,
      skipTextLinks: true,
      keepCidLinks: true,
      defaultTextCharset: isUtf8(source) ? 'utf-8' : 'windows-1252',
    });
    return convertMail(rawMessage, mail, isTextTruncated);
  } catch (error) {
    const description = `${String(error)}\n\nIt begins:\n${rawMessage.toString('utf8', 0, 2000)}`;
    return buildUnreadableMail(computeFingerprint(rawMessage), cleanText(description, 2500));
  }
}
