import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { groupBy } from 'es-toolkit';
import { pino } from 'pino';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';
import { WebSocketServer, type WebSocket } from 'ws';
import type { ControlMessage } from '../../../src/fleet/meshcentral/control/messages';
import { createMeshCentralFleet } from '../../../src/fleet/meshcentral/createMeshCentralFleet';
import type { MeshCentralSettings } from '../../../src/fleet/meshcentral/MeshCentralSettings';
import { createInitialRecords, type Fields } from './records';

const certificate = generate([{ name: 'commonName', value: 'Scripted peer' }], {
  keySize: 2048,
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});

/** A stand-in for MeshCentral's WebSocket protocol, for what the real server and a Linux agent cannot show. */
export class ScriptedPeer {
  readonly records = createInitialRecords();
  /** The `maxDeviceView` setting. */
  pageSize: number | undefined;
  /** The agent's answer by request type. A request of another type is routed and never answered. */
  agentAnswers: Record<string, Fields> = {};
  /** Called before each request is handled. Returned fields are merged into the reply. */
  interceptRequest: (request: ControlMessage) => Fields | undefined = () => undefined;
  /** Takes over a relay once the connector has selected the terminal protocol. */
  handleTerminal: (socket: WebSocket) => void = (socket) => socket.close();

  readonly requests: ControlMessage[] = [];
  /** The path and query of each control connection, refused ones included. */
  readonly loginUrls: string[] = [];

  private readonly password = randomUUID();
  private readonly server = createServer({ key: certificate.private, cert: certificate.cert });
  private readonly webSockets = new WebSocketServer({ server: this.server });
  private readonly controlSockets = new Set<WebSocket>();

  async listen(): Promise<this> {
    this.webSockets.on('connection', (socket, { url, headers }) => {
      if (url!.includes('meshrelay.ashx')) return this.acceptRelay(socket);
      this.loginUrls.push(url!);
      if (headers['x-meshauth'] === `${btoa('handrail')},${btoa(this.password)}`)
        return this.acceptControl(socket);
      socket.send(JSON.stringify({ action: 'close', cause: 'noauth', msg: 'noauth-2d' }));
    });
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  getSettings(path = '') {
    const url = `https://127.0.0.1:${(this.server.address() as AddressInfo).port}${path}`;
    return { url, username: 'handrail', password: this.password, caCertificate: certificate.cert };
  }

  /** A connector that is closed when the current test finishes. */
  createFleet({ path = '', ...overrides }: Partial<MeshCentralSettings> & { path?: string } = {}) {
    const fleet = createMeshCentralFleet(
      { ...this.getSettings(path), ...overrides },
      pino({ level: 'silent' }),
    );
    onTestFinished(() => fleet.close());
    return fleet;
  }

  sendEvent(event: ControlMessage): void {
    for (const socket of this.controlSockets) socket.send(JSON.stringify({ action: 'event', event }));
  }

  updateNode(nodeid: string, fields: Fields): void {
    Object.assign(
      this.records.nodes.find(({ _id }) => _id === nodeid)!,
      fields,
    );
    this.sendEvent({ action: 'conn' in fields ? 'nodeconnect' : 'changenode', nodeid, conn: fields.conn });
  }

  dropConnections(): void {
    for (const socket of this.webSockets.clients) socket.terminate();
  }

  stop(): void {
    this.server.close();
    this.dropConnections();
  }

  private acceptRelay(socket: WebSocket): void {
    socket.send('c');
    socket.on('message', (data, isBinary) => {
      if (!isBinary && String(data) === '1') this.handleTerminal(socket);
    });
  }

  private acceptControl(socket: WebSocket): void {
    const send = (message: Fields) => socket.send(JSON.stringify(message));
    this.controlSockets.add(socket);
    send({ action: 'serverinfo', serverinfo: this.records.domain });
    send({ action: 'userinfo', userinfo: this.records.users.handrail });
    socket.on('message', (data) => {
      const request = JSON.parse(String(data)) as ControlMessage;
      const { action, type, nodeid } = request;
      this.requests.push(request);
      const overrides = this.interceptRequest(request);
      send({ action, ...this.buildReply(request), ...overrides });
      const answer = this.agentAnswers[String(type)];
      if (answer) send({ action, nodeid, ...(action === 'msg' && { type }), ...answer });
      if (type === 'sysinfo') this.sendEvent({ action: 'sysinfohash', nodeid });
    });
  }

  /** Each reply echoes only the correlation field that MeshCentral's does. */
  private buildReply(request: ControlMessage): Fields {
    const { responseid, tag, nodeid } = request;
    const { meshes, users, userGroups, lastConnects, hardware, networkInterfaces } = this.records;
    const replies: Record<string, Fields> = {
      meshes: { tag, meshes },
      users: { tag, users: Object.values(users) },
      usergroups: { tag, ugroups: userGroups },
      nodes: { responseid, ...this.selectNodes(request) },
      lastconnects: { tag, lastconnects: lastConnects },
      lastconnect: { nodeid, time: lastConnects[String(nodeid)] },
      getsysinfo: { tag, hardware },
      getnetworkinfo: { nodeid, netif2: networkInterfaces },
      authcookie: { cookie: randomUUID(), rcookie: randomUUID() },
      wakedevices: { responseid, result: 'Used 2 device(s) to send wake packets' },
      createDeviceShareLink: {
        responseid,
        result: 'OK',
        publicid: 'share',
        url: 'https://mesh.example/sharing?c=1',
      },
    };
    return replies[request.action] ?? { responseid, result: 'OK' };
  }

  private selectNodes({ id, meshid, skip = 0 }: ControlMessage): Fields {
    if (meshid && !this.records.meshes.some(({ _id }) => _id === meshid))
      return { result: 'Invalid group id' };
    const matches = this.records.nodes.filter(
      (node) => (id === undefined || node._id === id) && (meshid === undefined || node.meshid === meshid),
    );
    const page = matches.slice(Number(skip)).slice(0, this.pageSize);
    const paging = this.pageSize ? { limit: this.pageSize, totalcount: matches.length } : {};
    return { nodes: groupBy(page, ({ meshid }) => String(meshid)), ...paging };
  }
}

/** The peer listens until the current test finishes. */
export async function startPeer() {
  const peer = await new ScriptedPeer().listen();
  onTestFinished(() => peer.stop());
  return { peer, fleet: peer.createFleet() };
}
