import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';

/** Parts of a request and of a later response on the same connection. */
interface Exchange {
  request: string;
  response: string;
}

/** The network between the server and a service on loopback. */
export class TcpProxy {
  private readonly server = createServer((socket) => this.forwardConnection(socket));
  private readonly sockets = new Set<Socket>();
  private readonly stalledSockets = new WeakSet<Socket>();
  private pendingStall: (Exchange & { resolve: () => void }) | undefined;
  private isReachable = true;

  constructor(private readonly serviceUrl: string) {}

  /** Returns `serviceUrl` with the proxy's port. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const { port } = this.server.address() as AddressInfo;
    return Object.assign(new URL(this.serviceUrl), { port }).href;
  }

  async waitForConnection(): Promise<void> {
    await once(this.server, 'connection');
  }

  /** Resolves at the next `exchange`. Its connection stays open, and delivers neither that response nor a later one. */
  stallConnection(exchange: Exchange): Promise<void> {
    return new Promise((resolve) => (this.pendingStall = { ...exchange, resolve }));
  }

  /** The open connections deliver no more responses, as when a firewall has discarded their state. */
  stallAllConnections(): void {
    for (const socket of this.sockets) this.stalledSockets.add(socket);
  }

  /** Closes every connection, and each new one until `endOutage`. */
  startOutage(): void {
    this.isReachable = false;
    for (const socket of this.sockets) socket.destroy();
  }

  endOutage(): void {
    this.isReachable = true;
  }

  stop(): void {
    this.startOutage();
    this.server.close();
  }

  private forwardConnection(socket: Socket): void {
    if (!this.isReachable) return void socket.destroy();
    this.sockets.add(socket);
    const serviceSocket = connect({
      host: '127.0.0.1',
      port: Number(new URL(this.serviceUrl).port),
      noDelay: true,
    });
    void pipeline(
      socket.setNoDelay(),
      serviceSocket,
      (chunks) => this.filterResponses(socket, chunks),
      socket,
    )
      .catch(() => socket.destroy())
      .finally(() => this.sockets.delete(socket));
  }

  private async *filterResponses(socket: Socket, chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    let requestText = '';
    socket.on('data', (chunk) => (requestText += chunk));
    for await (const chunk of chunks) {
      const stall = this.pendingStall;
      if (stall && requestText.includes(stall.request) && chunk.includes(stall.response)) {
        this.stalledSockets.add(socket);
        stall.resolve();
        this.pendingStall = undefined;
      }
      if (!this.stalledSockets.has(socket)) yield chunk;
    }
  }
}
