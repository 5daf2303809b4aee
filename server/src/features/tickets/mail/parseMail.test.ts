import fc from 'fast-check';
import type { SendMailOptions } from 'nodemailer';
import { expect, test } from 'vitest';
import { composeMail } from '../../../../../dev/workspace/composeMail';
import { maxMailBytes } from './limits';
import { parseMail } from './parseMail';

async function parseMessage(fields: SendMailOptions) {
  return (await parseMail(await composeMail({ from: 'dana@northwind.example', ...fields }))).message;
}

function parseLines(...lines: string[]) {
  return parseMail(Buffer.from(lines.join('\r\n'), 'latin1'));
}

test('HTML-only mail reads as text, with its quotation folded', async () => {
  const html = `<html><head><style>p { color: red }</style></head><body><h1>Caf&eacute; printer</h1>
    <script>run()</script><p>See <a href="https://example.com/log">the log</a><img src="https://example.com/pixel"></p>
    <table><tr><td>Tray</td><td>2</td></tr><tr><td>Code</td><td>E13</td></tr></table>
    <div>On 3 May 2026, Alex wrote:</div><blockquote>Which tray?</blockquote></body></html>`;
  expect(await parseMessage({ html })).toMatchObject({
    body: 'Café printer\n\nSee the log [https://example.com/log]\n\nTray 2\nCode E13',
    quotedText: 'On 3 May 2026, Alex wrote:\n\n> Which tray?',
  });
});

test('a plain part beside an HTML part is kept, as when a phone puts a photo between them', async () => {
  const { message } = await parseLines(
    'Content-Type: multipart/mixed; boundary=b',
    '',
    '--b\r\nContent-Type: text/plain\r\n\r\nIt shows <E13>',
    '--b\r\nContent-Type: image/jpeg\r\n\r\nphoto',
    '--b\r\nContent-Type: text/html\r\n\r\n<html><body>Sent from my phone</body></html>',
    '--b--',
  );

  expect(message.body).toMatch(/^It shows <E13>\s+Sent from my phone$/);
});

test.for([
  ['UTF-8', 'Gr\xc3\xbc\xc3\x9fe'],
  ['Windows-1252', 'Gr\xfc\xdfe'],
] as const)('a body in %s that names no charset is decoded', async ([, body]) => {
  expect((await parseLines('Subject: Scan', '', body)).message.body).toBe('Grüße');
});

test("a script's colour codes leave no fragments", async () => {
  expect(await parseMessage({ text: 'Backup \x1b[31mfailed\x1b[0m' })).toMatchObject({
    body: 'Backup failed',
  });
});

test('text after a large embedded image is kept', async () => {
  const html = `<img src="data:image/png;base64,${'A'.repeat(1_000_000)}"><p>See above</p>`;
  expect(await parseMessage({ html })).toMatchObject({ body: 'See above', isTruncated: false });
});

test('HTML with too many tags is cut and marked as truncated', async () => {
  const html = `<p>Start</p>${'<br>'.repeat(20_000)}End`;
  expect(await parseMessage({ html })).toMatchObject({ body: 'Start', isTruncated: true });
});

test.for([
  ['iso-8859-1', 'Gr=FC=DFe', 'Grüße'],
  ['koi8-r', '=F0=D2=C9=D7=C5=D4', 'Привет'],
  ['shift_jis', '=93=FA=96=7B', '日本'],
  ['gb2312', '=C4=E3=BA=C3', '你好'],
])('a subject and a body in %s are decoded', async ([charset, encoded, expected]) => {
  const mail = await parseLines(
    `Subject: =?${charset}?Q?${encoded}?=`,
    `Content-Type: text/plain; charset=${charset}`,
    'Content-Transfer-Encoding: quoted-printable',
    '',
    encoded!,
  );
  expect(mail).toMatchObject({ subject: expected, message: { body: expected } });
});

test('attachments are listed by name, without direction overrides', async () => {
  const attachments = ['Rechnung März.pdf', 'photo\u202egpj.exe'].map((filename) => ({
    filename,
    content: 'x',
  }));
  expect(await parseMessage({ html: '<p>Attached</p>', attachments })).toMatchObject({
    body: 'Attached',
    attachmentNames: ['Rechnung März.pdf', 'photogpj.exe'],
  });
});

test('an oversized mail keeps its text and is marked as truncated', async () => {
  const attachments = [{ filename: 'video.mp4', content: Buffer.alloc(maxMailBytes) }];
  expect(await parseMessage({ text: 'See the video', attachments })).toMatchObject({
    body: 'See the video',
    attachmentNames: ['video.mp4'],
    isTruncated: true,
  });
});

test('a mail that the parser refuses is reported as unreadable', async () => {
  const mail = await parseLines(
    'Subject: Parts',
    'Content-Type: multipart/mixed; boundary=b',
    '',
    '--b\r\n\r\nx\r\n'.repeat(2000),
  );
  expect(mail).toMatchObject({
    subject: 'Unreadable e-mail',
    message: { body: expect.stringContaining('Subject: Parts') },
  });
});

test('two deliveries of one mail have the same fingerprint', async () => {
  const first = await parseLines('Received: by a', 'Message-ID: <1@example.com>', '', 'Hello');
  const second = await parseLines('Received: by b', 'Message-ID: <1@example.com>', '', 'Hello');
  expect(second.fingerprint).toBe(first.fingerprint);
});

test('different mails that share a Message-ID have different fingerprints', async () => {
  const first = await parseLines('Message-ID: <1@example.com>', '', 'Toner low');
  const second = await parseLines('Message-ID: <1@example.com>', '', 'Paper jam');
  expect(second.fingerprint).not.toBe(first.fingerprint);
});

test('without a Message-ID, the same text sent twice has different fingerprints', async () => {
  const first = await parseLines('Received: on Monday', '', 'Backup failed');
  const second = await parseLines('Received: on Tuesday', '', 'Backup failed');
  expect(second.fingerprint).not.toBe(first.fingerprint);
});

test('any bytes give text that PostgreSQL can store', async () => {
  const bytes = fc.uint8Array({ size: 'medium' }).map((array) => Buffer.from(array).toString('latin1'));
  await fc.assert(
    fc.asyncProperty(bytes, bytes, fc.constantFrom('plain', 'html'), async (header, body, subtype) => {
      const headers = ['From', 'Subject', 'Message-ID', 'References'].map((name) => `${name}: ${header}`);
      const { subject, references, message } = await parseLines(
        `Content-Type: text/${subtype}`,
        ...headers,
        '',
        body,
      );
      expect([subject, references, Object.values(message)].join()).not.toMatch(/[\0\p{Surrogate}]/u);
    }),
    { seed: 1 },
  );
});

test('any diagnostic in a bounce gives a reason of one storable line', async () => {
  const text = fc.string({
    unit: fc.constantFrom('550 ', ';', '\r\n ', '\r\n', '\0', '\x1b', '😀'),
    size: 'large',
  });
  const property = fc.asyncProperty(text, async (diagnostic) => {
    const { origin } = await parseLines(
      'From: mailer-daemon@example.com',
      '',
      `Diagnostic-Code: ${diagnostic}`,
    );
    expect(origin).toMatchObject({ reason: expect.stringMatching(/^[^\p{Control}\p{Surrogate}]{1,300}$/u) });
  });
  await fc.assert(property, { seed: 1 });
});
