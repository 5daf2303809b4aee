export const platforms = ['windows', 'macos', 'linux'] as const;
export type Platform = (typeof platforms)[number];

/** cmd.exe is absent because it re-parses expanded variables, so parameters could not be passed as data. */
export const shells = ['powershell', 'sh', 'bash'] as const;
export type Shell = (typeof shells)[number];

/** The first shell of each platform is its default. */
export const shellsByPlatform: Record<Platform, readonly [Shell, ...Shell[]]> = {
  windows: ['powershell'],
  macos: ['sh', 'bash'],
  linux: ['sh', 'bash'],
};
