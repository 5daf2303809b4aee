import type { ParsedMail } from 'mailparser';
import { isAutomaticMailId } from '../../../core/mail';
import { cleanLine } from '../cleanText';
import { maxDeliveryErrorLength, maxSourceTextLength } from './limits';
import { isReplyMailId } from './replyMailIds';

export type MailOrigin =
  /** `program`: sent unprompted by software, such as a backup report. `receipt`: a read or delay notice. */
  | { type: 'person' | 'program' | 'autoReply' | 'receipt' }
  /** `report` includes the returned message's headers. */
  | { type: 'bounce'; reason: string; report: string };

/** In lower case, and empty when the header is absent. */
function getHeader({ headerLines }: ParsedMail, name: string): string {
  const line = headerLines.find(({ key }) => key === name)?.line ?? '';
  return line
    .slice(line.indexOf(':') + 1)
    .trim()
    .toLowerCase();
}

function classifyReport(mail: ParsedMail): MailOrigin {
  const parts = mail.attachments.map(({ content }) => content.toString('utf8', 0, maxSourceTextLength));
  const report = [mail.inReplyTo, mail.text, ...parts].join('\n').slice(0, maxSourceTextLength);
  const hasFailed = /^Action:/im.test(report)
    ? /^Action: *failed/im.test(report)
    : !/delay|warning/i.test(mail.subject ?? '');
  if (!hasFailed) return { type: 'receipt' };

  const diagnostic = /^Diagnostic-Code:(?: *[\w-]+;)?(.*(?:\r?\n[ \t].*){0,5})/im.exec(report)?.[1];
  const reason = diagnostic ? `It came back: ${diagnostic}` : 'It came back as undeliverable';
  return { type: 'bounce', reason: cleanLine(reason, maxDeliveryErrorLength), report };
}

/** Reads the headers of RFC 3834 and RFC 3464, and the older ones that mail servers still send. */
export function classifyMail(mail: ParsedMail, references: string[]): MailOrigin {
  const contentType = getHeader(mail, 'content-type');
  if (contentType.includes('disposition-notification')) return { type: 'receipt' };
  const isFromMailServer = /(^|<)mailer-daemon\b/.test(getHeader(mail, 'from'));
  if (contentType.includes('delivery-status') || isFromMailServer || getHeader(mail, 'x-failed-recipients')) {
    return classifyReport(mail);
  }

  const autoSubmitted = getHeader(mail, 'auto-submitted');
  const precedence = getHeader(mail, 'precedence');
  const hasAutoReplyHeader = ['x-autoreply', 'x-autorespond'].some((name) => getHeader(mail, name));
  if (autoSubmitted.startsWith('auto-replied') || precedence === 'auto_reply' || hasAutoReplyHeader) {
    return { type: 'autoReply' };
  }
  // Exchange marks a person's mail as auto-generated when a mailbox rule redirects it.
  const isGenerated = autoSubmitted.startsWith('auto-') && !getHeader(mail, 'resent-from');
  if (isGenerated || getHeader(mail, 'return-path') === '<>' || /^(bulk|junk)/.test(precedence)) {
    const answersOwnMail = references.some((id) => isReplyMailId(id) || isAutomaticMailId(id));
    return { type: answersOwnMail ? 'autoReply' : 'program' };
  }
  return { type: 'person' };
}

/** Reads the mail server's verdict (RFC 8601). A sender can add this header too, so only a failure counts. */
export function hasFailedDmarc({ headerLines }: ParsedMail): boolean {
  return headerLines.some(
    ({ key, line }) => key === 'authentication-results' && /\bdmarc=fail\b/i.test(line),
  );
}
