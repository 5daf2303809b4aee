import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type WebSocket from 'ws';
import { z } from 'zod';
import { FleetError } from '../../FleetError';
import type { MeshCentralSettings } from '../MeshCentralSettings';
import { parseControlMessage, parseReply, type ControlMessage } from './messages';
import { openSocket } from './openSocket';

const defaultTimeoutMs = 15_000;

const serverInfoSchema = z.object({ serverinfo: z.object({ consent: z.number().default(0) }) });
const userInfoSchema = z.object({ userinfo: z.object({ _id: z.string(), siteadmin: z.number().catch(0) }) });

const loginRefusalReasons: Record<string, string> = {
  tokenrequired: 'the account requires a second factor; use a login token instead of its password',
  notools: 'the account has the "No Tools" restriction; remove it',
  banned: 'this address is blocked after too many failed logins; correct the credentials and wait 10 minutes',
  noauth: 'the username or password is wrong, or the account is locked; an e-mail address is not a username',
};

export interface RequestOptions {
  /** Identifies a reply that echoes neither `responseid` nor `tag`. Throwing rejects the request. */
  isReply?: (message: ControlMessage, echoesRequestId: boolean) => boolean;
  timeoutMs?: number;
}

export interface Login {
  userId: string;
  siteRights: number;
  domainConsent: number;
}

/** One control.ashx WebSocket. It is not reused after it closes. */
export class ControlConnection extends EventEmitter<{ message: [ControlMessage]; close: [FleetError] }> {
  /** Await this before sending a request. */
  readonly login: Promise<Login>;
  private readonly socket: WebSocket;
  private closeReason: FleetError | undefined;

  constructor(settings: MeshCentralSettings) {
    super();
    this.setMaxListeners(0);
    const credentials = [settings.username, settings.password].map((text) =>
      Buffer.from(text).toString('base64'),
    );
    this.socket = openSocket(settings, {
      endpoint: 'control.ashx',
      headers: { 'x-meshauth': credentials.join() },
    });
    this.socket.on('message', (data) => {
      const message = parseControlMessage(data);
      if (message?.action === 'close') this.close(createLoginError(message));
      else if (message) this.emit('message', message);
    });
    this.socket.on('error', (cause) =>
      this.close(new FleetError('unreachable', `MeshCentral is unreachable: ${cause.message}`, { cause })),
    );
    this.socket.on('close', () => this.close());
    this.login = this.waitForLogin();
    this.login.catch(() => this.close());
  }

  /** Sends the request id as both `responseid` and `tag`, because each action echoes a different one. */
  request(message: ControlMessage, options: RequestOptions = {}): Promise<ControlMessage> {
    const requestId = randomUUID();
    const isReply = (candidate: ControlMessage): boolean => {
      const echoesRequestId = candidate.responseid === requestId || candidate.tag === requestId;
      return options.isReply?.(candidate, echoesRequestId) ?? echoesRequestId;
    };
    if (this.closeReason) return Promise.reject(this.closeReason);
    this.socket.send(JSON.stringify({ ...message, responseid: requestId, tag: requestId }));
    return this.waitForMessage(String(message.type ?? message.action), isReply, options.timeoutMs);
  }

  close(reason = new FleetError('unreachable', 'The connection to MeshCentral closed')): void {
    if (this.closeReason) return;
    this.closeReason = reason;
    this.socket.terminate();
    this.emit('close', reason);
  }

  private async waitForLogin(): Promise<Login> {
    const [serverMessage, userMessage] = await Promise.all([
      this.waitForMessage('serverinfo', ({ action }) => action === 'serverinfo'),
      this.waitForMessage('userinfo', ({ action }) => action === 'userinfo'),
    ]);
    const { serverinfo } = parseReply(serverInfoSchema, serverMessage);
    const { userinfo } = parseReply(userInfoSchema, userMessage);
    return { userId: userinfo._id, siteRights: userinfo.siteadmin, domainConsent: serverinfo.consent };
  }

  private waitForMessage(
    description: string,
    matches: (message: ControlMessage) => boolean,
    timeoutMs = defaultTimeoutMs,
  ): Promise<ControlMessage> {
    return new Promise((resolve, reject) => {
      const stopListening = (): void => {
        clearTimeout(timer);
        this.off('message', handleMessage).off('close', handleError);
      };
      const handleError = (error: unknown): void => {
        stopListening();
        reject(error);
      };
      const handleMessage = (message: ControlMessage): void => {
        try {
          if (!matches(message)) return;
          stopListening();
          resolve(message);
        } catch (error) {
          handleError(error);
        }
      };
      const timer = setTimeout(
        () => handleError(new FleetError('timeout', `No "${description}" reply within ${timeoutMs} ms`)),
        timeoutMs,
      );
      this.on('message', handleMessage).on('close', handleError);
    });
  }
}

function createLoginError({ msg, cause }: ControlMessage): FleetError {
  const reason = loginRefusalReasons[String(msg)] ?? loginRefusalReasons[String(cause)] ?? String(cause);
  return new FleetError('refused', `MeshCentral refused the login: ${reason}`);
}
