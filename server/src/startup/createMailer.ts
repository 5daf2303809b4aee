import { createTransport } from 'nodemailer';
import { getCredentials, getHost, isLoopback } from '../core/serverUrls';
import type { Mailer } from '../core/services';

export function createMailer({ smtpUrl, fromAddress }: { smtpUrl: string; fromAddress: string }): Mailer {
  const url = new URL(smtpUrl);
  const secure = url.protocol === 'smtps:';
  const transporter = createTransport({
    host: getHost(url),
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    // By default, a server that offers no STARTTLS would receive the password and sign-in codes in clear.
    requireTLS: !isLoopback(url),
    // A local relay's certificate is never issued for "localhost".
    ignoreTLS: isLoopback(url),
    auth: getCredentials(url),
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return { transporter, fromAddress };
}
