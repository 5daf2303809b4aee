import type { ScriptSummary } from '@handrail/contract';

export const shellLabels: Record<ScriptSummary['shell'], string> = {
  powershell: 'PowerShell',
  sh: 'sh',
  bash: 'bash',
  unknown: 'Unknown shell',
};

export const platformLabels: Record<ScriptSummary['supportedOs'][number], string> = {
  windows: 'Windows',
  macos: 'macOS',
  linux: 'Linux',
  unknown: 'Other',
};

export function formatSystems({ supportedOs }: ScriptSummary): string {
  return supportedOs.map((platform) => platformLabels[platform]).join(', ');
}
