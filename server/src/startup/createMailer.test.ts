import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createMailer } from './createMailer';

/** Connects through `host` to a local server without TLS, and returns the logins that the server received. */
async function collectPlainTextLogins(host: string) {
  const logins: string[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      logins.push(`${username} ${password}`);
      callback(null, { user: username });
    },
  });
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const smtpUrl = `smtp://desk%40example.com:p%23ss@${host}:${(listener.address() as AddressInfo).port}`;
  const { transporter } = createMailer({ smtpUrl, fromAddress: 'desk@example.com' });
  return { logins, result: await transporter.verify().catch(({ code }) => code) };
}

test('a relay on loopback gets the decoded login without TLS', async () => {
  expect(await collectPlainTextLogins('127.0.0.1')).toEqual({
    logins: ['desk@example.com p#ss'],
    result: true,
  });
});

test('any other server gets no login unless it offers TLS', async () => {
  // 0.0.0.0 reaches the local listener, but is not a loopback address.
  expect(await collectPlainTextLogins('0.0.0.0')).toEqual({ logins: [], result: 'ETLS' });
});
