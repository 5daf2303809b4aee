import { setMaxListeners } from 'node:events';
import { FleetError } from '../../FleetError';
import type { MeshCentralSettings } from '../MeshCentralSettings';
import { ControlConnection, type Login, type RequestOptions } from './ControlConnection';
import { createRefusalError, isDisconnectEvent, parseEvent, type ControlMessage } from './messages';

/** Ten failed logins in ten minutes make MeshCentral block every login from this /24 network. */
const refusedLoginDelayMs = 5 * 60_000;
const agentTimeoutMs = 45_000;

interface AgentRequest extends ControlMessage {
  type: string;
  nodeid: string;
}

/** Keeps one shared control connection, opened on demand and reopened after it drops. */
export class ControlClient {
  private readonly closeController = new AbortController();
  readonly closeSignal = this.closeController.signal;
  private readonly connections = new Set<ControlConnection>();
  private readonly agentRequests = new Map<string, Promise<ControlMessage>>();
  private sharedConnection: ControlConnection | undefined;
  private refusal: { error: FleetError; retryAt: number } | undefined;

  constructor(readonly settings: MeshCentralSettings) {
    // Every running script listens for the close.
    setMaxListeners(0, this.closeSignal);
  }

  async connect(): Promise<ControlConnection> {
    this.sharedConnection ??= this.openConnection().once('close', () => (this.sharedConnection = undefined));
    const connection = this.sharedConnection;
    await connection.login;
    return connection;
  }

  async getLogin(): Promise<Login> {
    return (await this.connect()).login;
  }

  /** For requests that change the state of their socket, such as paging. */
  async withDedicatedConnection<Result>(
    use: (connection: ControlConnection) => Promise<Result>,
  ): Promise<Result> {
    // The shared login goes first, so that concurrent callers cost one failed login at most.
    await this.connect();
    const connection = this.openConnection();
    try {
      await connection.login;
      return await use(connection);
    } finally {
      connection.close();
    }
  }

  async request(message: ControlMessage, options?: RequestOptions): Promise<ControlMessage> {
    return (await this.connect()).request(message, options);
  }

  /** Agents echo no request id, so concurrent callers share one request per device and type. */
  requestFromAgent(request: AgentRequest, isAnswer = createAnswerMatcher(request)): Promise<ControlMessage> {
    const isReply = (message: ControlMessage, echoesRequestId: boolean): boolean => {
      // "OK" means only that the request was routed to the agent.
      if (echoesRequestId && message.result !== undefined && message.result !== 'OK')
        throw createRefusalError(message);
      if (isDisconnectEvent(parseEvent(message), request.nodeid)) {
        throw new FleetError('deviceOffline', `The device disconnected during "${request.type}"`);
      }
      return isAnswer(message);
    };
    const key = `${request.type} ${request.nodeid}`;
    const reply =
      this.agentRequests.get(key) ??
      this.request(request, { isReply, timeoutMs: agentTimeoutMs }).finally(() =>
        this.agentRequests.delete(key),
      );
    this.agentRequests.set(key, reply);
    return reply;
  }

  close(): void {
    this.closeController.abort(new FleetError('unreachable', 'The MeshCentral connector is closed'));
    for (const connection of this.connections) connection.close();
  }

  private openConnection(): ControlConnection {
    this.closeSignal.throwIfAborted();
    if (this.refusal && Date.now() < this.refusal.retryAt) throw this.refusal.error;
    const connection = new ControlConnection(this.settings);
    this.connections.add(connection);
    return connection.once('close', (error) => {
      this.connections.delete(connection);
      if (error.code === 'refused') this.refusal = { error, retryAt: Date.now() + refusedLoginDelayMs };
    });
  }
}

function createAnswerMatcher(request: AgentRequest): (message: ControlMessage) => boolean {
  // The answer to a "software" request has no type.
  return ({ action, nodeid, type = request.type }) =>
    action === request.action && nodeid === request.nodeid && type === request.type;
}
