import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { pickInteger, pickItem } from '../../../../dev/fleet/noise';
import { fullRights } from '../../../src/fleet/meshcentral/records/rights';
import { createNode, groupId } from '../../support/meshcentral/records';
import { ScriptedPeer } from '../../support/meshcentral/ScriptedPeer';
import { createScriptedTerminal, type ScriptedProcess } from '../../support/meshcentral/scriptedTerminal';

/** What a device did, whatever the server saw of it. */
interface Execution {
  source: string;
  output: string;
  /** Null while it runs. */
  exitCode: number | null;
}

const secondGroupId = 'mesh//branch';
const getNodeId = (deviceName: string) => `node//${deviceName}`;

/** Linux servers behind the scripted MeshCentral peer. They live in the test's process, so they outlast a server. */
export class RecordingFleet {
  readonly peer = new ScriptedPeer();
  readonly executions: Execution[] = [];
  /** `<device name> <alert cause>` for each problem that a device really has. */
  readonly problems = new Set<string>();
  /** An execution does not exit before this resolves. */
  exitBarrier = Promise.resolve();
  private readonly events = new EventEmitter();

  constructor(deviceNames: string[]) {
    const { peer } = this;
    const links = { [groupId]: { rights: fullRights }, [secondGroupId]: { rights: fullRights } };
    for (const user of Object.values(peer.records.users)) user.links = links;
    peer.records.meshes.push({ _id: secondGroupId, name: 'Branch', mtype: 2 });
    peer.records.nodes = [];
    for (const name of deviceNames) this.addDevice(name);
    peer.agentAnswers = { cpuinfo: { cpu: { total: 5 }, memory: { percentConsumed: 30 } } };
    peer.handleTerminal = createScriptedTerminal((script) => void this.executeScript(script));
    peer.interceptRequest = ({ action, nodeid }) => {
      if (action !== 'getsysinfo') return undefined;
      const available = this.problems.has(`${String(nodeid).replace('node//', '')} disk`) ? 1 : 60;
      const volumes = [{ mount_point: '/', type: 'ext4', used: 100 - available, available }];
      return { hardware: { linux: { volumes } } };
    };
  }

  addDevice(name: string): void {
    const nodeid = getNodeId(name);
    this.peer.records.nodes.push(createNode(nodeid, { name }));
    this.peer.records.lastConnects[nodeid] = Date.UTC(2025, 0);
    this.peer.sendEvent({ action: 'addnode', nodeid });
  }

  setOnline(deviceNames: string[], isOnline: boolean): void {
    for (const name of deviceNames) this.peer.updateNode(getNodeId(name), { conn: Number(isOnline) });
  }

  moveToOtherGroup(deviceName: string): void {
    const nodeid = getNodeId(deviceName);
    const { meshid } = this.peer.records.nodes.find(({ _id }) => _id === nodeid)!;
    this.peer.updateNode(nodeid, { meshid: meshid === groupId ? secondGroupId : groupId });
  }

  /** Resolves when the next execution has started and has not exited. */
  async waitForExecution(): Promise<void> {
    await once(this.events, 'execution');
  }

  private async executeScript({ source, print, exit }: ScriptedProcess): Promise<void> {
    const execution: Execution = { source, output: `Output of ${source}\n`, exitCode: null };
    const seed = this.executions.push(execution);
    this.events.emit('execution');
    await delay(pickInteger(seed, 'duration', 10, 1200));
    print(execution.output);
    await this.exitBarrier;
    execution.exitCode = pickItem(seed, 'exitCode', [0, 0, 3]);
    exit(execution.exitCode);
  }
}
