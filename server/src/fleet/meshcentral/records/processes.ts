import type { Platform, ProcessItem } from '@handrail/contract';
import { z } from 'zod';
import {
  optionalPercentage,
  optionalText,
  parseRows,
  quantity,
  requiredText,
  splitTabSeparatedRows,
} from './fields';

const pidSchema = quantity.pipe(z.int().positive());

const agentProcessSchema = z.tuple([pidSchema, z.object({ cmd: requiredText, user: optionalText })]);

/** Parses the agent's own listing, which has no CPU or memory figures and includes the header row of `ps`. */
export function parseAgentProcesses(
  processes: Record<string, unknown>,
  platform: Platform | 'unknown',
): ProcessItem[] {
  return parseRows(agentProcessSchema, Object.entries(processes)).map(([pid, { cmd, user }]) => ({
    pid,
    name: getProcessName(cmd, platform),
    user,
    cpuPct: null,
    memoryBytes: null,
  }));
}

/** Windows reports the executable's path, and the other systems the whole command line. */
function getProcessName(command: string, platform: Platform | 'unknown'): string {
  if (platform === 'windows') return command.replace(/^.*\\/, '').replace(/\.exe$/i, '');
  const executable = command.replace(platform === 'macos' ? / [-/].*/s : / .*/s, '');
  return executable.replace(/^[./].*\/|^\//, '');
}

const scriptProcessSchema = z
  .tuple([pidSchema, optionalPercentage, quantity.nullable().catch(null), optionalText, requiredText])
  .transform(([pid, cpuPct, memoryBytes, user, name]) => ({ pid, name, user, cpuPct, memoryBytes }));

/** Parses the output of `listProcessesScripts`. */
export function parseScriptProcesses(output: string): ProcessItem[] {
  return parseRows(scriptProcessSchema, splitTabSeparatedRows(output));
}
