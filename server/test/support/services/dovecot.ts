import { randomUUID } from 'node:crypto';
import { chmod, chown, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { execa } from 'execa';
import { ImapFlow } from 'imapflow';
import { vi } from 'vitest';
import { findFreePort, listenOnLoopback } from '../../../../dev/workspace/ports';
import { getUnprivilegedUser } from './unprivilegedUser';

const host = '127.0.0.1';
const mailboxPath = 'Support';

export type Dovecot = Awaited<ReturnType<typeof startDovecot>>;

/** Writes a configuration in the syntax of Dovecot 2.3, and returns its path. */
async function writeConfiguration(directory: string, port: number, password: string) {
  const { name, group, uid, gid } = await getUnprivilegedUser();
  const home = join(directory, 'home');
  await chmod(directory, 0o755);
  await mkdir(home);
  await chown(home, uid, gid);

  const path = join(directory, 'dovecot.conf');
  await writeFile(
    path,
    `base_dir = ${directory}/run
state_dir = ${directory}/state
log_path = /dev/stderr
protocols = imap
listen = ${host}
ssl = no
default_login_user = ${name}
default_internal_user = ${name}
default_internal_group = ${group}
first_valid_uid = 1
mail_location = maildir:~/mail
passdb {
  driver = static
  args = password=${password}
}
userdb {
  driver = static
  args = uid=${uid} gid=${gid} home=${home}
}
service anvil {
  chroot =
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${port}
  }
}
`,
  );
  return path;
}

/** Forwards to `port`, and drops a connection when a response contains the result of `getMarker`. */
function createProxy(port: number, getMarker: () => string | null) {
  async function* forwardUntilMarker(responses: AsyncIterable<Buffer>) {
    for await (const chunk of responses) {
      const marker = getMarker();
      if (marker && chunk.includes(marker)) throw new Error('Connection dropped by the test');
      yield chunk;
    }
  }
  return createServer((socket) => {
    pipeline(socket, connect(port, host), forwardUntilMarker, socket).catch(() => socket.destroy());
  });
}

/** Starts a Dovecot of its own on loopback, with one empty mailbox. */
export async function startDovecot() {
  const directory = await mkdtemp(join(tmpdir(), 'handrail-dovecot-'));
  const port = await findFreePort();
  const auth = { user: 'support', pass: randomUUID() };
  const configurationPath = await writeConfiguration(directory, port, auth.pass);
  const child = execa('/usr/sbin/dovecot', ['-F', '-c', configurationPath], { reject: false });

  async function stopProcess() {
    child.kill();
    const { message, stderr } = await child;
    await rm(directory, { recursive: true, maxRetries: 5 });
    return message ?? stderr;
  }

  async function signIn() {
    const client = new ImapFlow({ host, port, auth, secure: false, logger: false });
    client.on('error', () => undefined);
    await client.connect();
    return client;
  }

  const client = await vi
    .waitFor(signIn, { timeout: 30_000, interval: 100 })
    .catch(async (cause: unknown) => {
      throw new Error(`Dovecot (package dovecot-imapd) did not start: ${await stopProcess()}`, { cause });
    });
  await client.mailboxCreate(mailboxPath);

  let dropMarker: string | null = null;
  const proxy = createProxy(port, () => dropMarker);
  return {
    url: `imap://${auth.user}:${auth.pass}@${host}:${await listenOnLoopback(proxy)}/${mailboxPath}`,
    appendMessage: (rawMessage: Buffer, receivedAt?: Date) =>
      client.append(mailboxPath, rawMessage, [], receivedAt),
    readStatus: () => client.status(mailboxPath, { messages: true, unseen: true }),
    dropConnectionsAt: (marker: string | null) => void (dropMarker = marker),
    /** Empties the mailbox and changes its UIDVALIDITY. */
    async recreateMailbox() {
      await client.mailboxDelete(mailboxPath);
      await client.mailboxCreate(mailboxPath);
    },
    async stop() {
      proxy.close();
      client.close();
      await stopProcess();
    },
  };
}
