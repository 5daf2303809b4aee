import { shellsByPlatform, type ProcessItem, type ServiceState } from '@handrail/contract';
import { FleetError } from '../FleetError';
import { recoverFrom } from '../recoverFrom';
import { readAgentProcesses, readAgentServices } from './agentReports';
import { consentFlags, readConsentFlags } from './consent';
import type { ControlClient } from './control/ControlClient';
import { readOnlineNode } from './readNode';
import { getPlatform, type MeshNode } from './records/nodes';
import { parseScriptProcesses } from './records/processes';
import { parseScriptServices, serviceStateSchema, type Service } from './records/services';
import type { PlatformScripts } from './scripts/PlatformScripts';
import { listProcessesScripts } from './scripts/processes';
import { readRustDeskIdScripts } from './scripts/rustDesk';
import { listServicesScripts, readServiceStateScripts } from './scripts/services';
import { runScript } from './terminal/runScript';

const queryTimeoutMs = 45_000;
const maxQueryOutputLength = 4 * 1024 * 1024;
const terminalConsentMask = consentFlags.terminalPrompt | consentFlags.terminalNotify;
const rustDeskIdLine = /^(\d{6,16}|[a-z][\w-]{5,15})\s*$/im;

/**
 * Reads what the agent's own reports leave out (process load, start types, the RustDesk id) by running a script.
 * Where a terminal would prompt or notify the device's user, it falls back to the agent's reports.
 */
export class DeviceInspector {
  /** Devices that prompted because of the agent's own `LocalConsent` setting, which MeshCentral does not expose. */
  private readonly promptingDeviceIds = new Set<string>();

  constructor(private readonly client: ControlClient) {}

  async readServices(deviceId: string, options?: { skipsTerminal: boolean }): Promise<Service[]> {
    const node = await readOnlineNode(this.client, deviceId);
    const output = options?.skipsTerminal ? null : await this.runQuery(node, listServicesScripts);
    return output ? parseScriptServices(output) : readAgentServices(this.client, node);
  }

  async readServiceState(deviceId: string, serviceName: string): Promise<ServiceState> {
    const node = await readOnlineNode(this.client, deviceId);
    const services = await readAgentServices(this.client, node);
    const listedState = services.find(({ name }) => name === serviceName)?.state ?? 'unknown';
    // A watched service is normally running, so watching it opens no terminal.
    if (listedState === 'running') return listedState;
    const output = await this.runQuery(node, readServiceStateScripts, { SERVICE_NAME: serviceName });
    return output ? serviceStateSchema.parse(output) : listedState;
  }

  async readProcesses(deviceId: string): Promise<ProcessItem[]> {
    const node = await readOnlineNode(this.client, deviceId);
    const output = await this.runQuery(node, listProcessesScripts);
    return output ? parseScriptProcesses(output) : readAgentProcesses(this.client, node);
  }

  async readRemoteId(deviceId: string): Promise<string | null> {
    const node = await readOnlineNode(this.client, deviceId);
    const processes = await readAgentProcesses(this.client, node);
    // Without a running instance, "--get-id" prints the calling account's id, which reaches nothing.
    if (!processes.some(({ name }) => name.toLowerCase() === 'rustdesk')) return null;
    const output = await this.runQuery(node, readRustDeskIdScripts);
    if (output === null) throw new FleetError('unsupported', 'The RustDesk id cannot be read unattended');
    return rustDeskIdLine.exec(output)?.[1] ?? null;
  }

  /** The script's output, or null when it cannot run unattended or fails. */
  private async runQuery(
    node: MeshNode,
    scripts: Partial<PlatformScripts>,
    parameters: Record<string, string> = {},
  ): Promise<string | null> {
    const platform = getPlatform(node);
    if (platform === 'unknown' || !scripts[platform] || this.promptingDeviceIds.has(node._id)) return null;
    const script = { shell: shellsByPlatform[platform][0], source: scripts[platform], parameters };
    if ((await readConsentFlags(this.client, node)) & terminalConsentMask) return null;

    const controller = new AbortController();
    const timer = setTimeout(
      () =>
        controller.abort(new FleetError('timeout', `The query did not finish within ${queryTimeoutMs} ms`)),
      queryTimeoutMs,
    );
    let output = '';
    const exitCode = await runScript(this.client, { deviceId: node._id, platform }, script, {
      signal: controller.signal,
      onConsentRequest: () => {
        this.promptingDeviceIds.add(node._id);
        controller.abort(new FleetError('unsupported', 'The terminal requires consent'));
      },
      onStart: () => undefined,
      onOutput: (text) => {
        output += text;
        if (output.length > maxQueryOutputLength) {
          controller.abort(
            new FleetError('malformedResponse', `The query printed over ${maxQueryOutputLength} characters`),
          );
        }
      },
    })
      .catch(recoverFrom(['unsupported', 'refused'], null))
      .finally(() => clearTimeout(timer));
    return exitCode === 0 ? output : null;
  }
}
