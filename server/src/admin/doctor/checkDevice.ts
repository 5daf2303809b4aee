import { recordAudit } from '../../core/audit';
import type { Fleet } from '../../fleet/Fleet';
import type { ScriptOperation } from '../../fleet/operations';
import type { DiagnosticResult, FleetDevice } from '../../fleet/records';
import type { AdminContext } from '../context';
import { findByName } from '../findByName';
import { printLine } from '../output';
import { buildProbe, evaluateProbe } from './deviceProbe';
import { describeFailure, runCheck } from './runCheck';

const probeTimeoutMs = 120_000;

async function findDevice(fleet: Fleet, query: string): Promise<FleetDevice> {
  const { groups, devices } = await fleet.listDevices();
  const groupNames = new Map(groups.map(({ id, name }) => [id, name]));
  const getQualifiedName = ({ groupId, name }: FleetDevice): string => `${groupNames.get(groupId)}/${name}`;
  return findByName(devices, query, {
    noun: 'device',
    getNames: (device) => [device.name, getQualifiedName(device)],
    describeItem: getQualifiedName,
  });
}

async function inspectReadings(fleet: Fleet, deviceId: string): Promise<string> {
  const { cpuPct, ramPct, volumes } = await fleet.readHealth(deviceId, { includeVolumes: true });
  const formatPercentage = (value: number | null): string =>
    value === null ? 'unknown' : `${Math.round(value)}%`;
  const disks = volumes
    ?.map(
      ({ name, freeBytes, totalBytes }) => `${name} ${formatPercentage((100 * freeBytes) / totalBytes)} free`,
    )
    .join(', ');
  const description = `CPU ${formatPercentage(cpuPct)}, RAM ${formatPercentage(ramPct)}, ${disks || 'disks unknown'}.`;
  if (cpuPct === null || ramPct === null || !disks) throw new Error(description);
  return description;
}

async function runProbe(fleet: Fleet, deviceId: string, probe: ScriptOperation): Promise<DiagnosticResult[]> {
  let output = '';
  const { exitCode } = await fleet.runOperation(deviceId, probe, {
    signal: AbortSignal.timeout(probeTimeoutMs),
    onConsentRequest: () => printLine("Waiting for the device's user to allow a terminal..."),
    onStart: () => printLine(`Running a ${probe.shell} script that only prints text...`),
    onOutput: (text) => void (output += text),
  });
  return evaluateProbe(output, exitCode);
}

export async function checkDevice(context: AdminContext, query: string): Promise<DiagnosticResult[]> {
  const database = await context.getDatabase();
  const fleet = await context.getFleet();
  const { id, name, os, platform, online } = await findDevice(fleet, query);
  if (!online) throw new Error(`${name} is offline. Choose a device that is online.`);
  if (platform === 'unknown') throw new Error(`${name} runs ${os}. Choose a Windows, macOS or Linux device.`);

  await database.transaction().execute((transaction) =>
    recordAudit(transaction, {
      actorId: null,
      action: 'device.probe',
      targetType: 'fleetDevice',
      targetId: id,
      details: { name },
    }),
  );
  printLine(`Checking ${name} (${os}).`);
  const readings = await runCheck(
    'Readings',
    "Check that the device's agent is up to date in MeshCentral.",
    () => inspectReadings(fleet, id),
  );
  const probeResults = await runProbe(fleet, id, buildProbe(platform)).catch((error: unknown) => [
    describeFailure('Output', "Check that MeshCentral's own Terminal tab works on this device.", error),
  ]);
  return [readings, ...probeResults];
}
