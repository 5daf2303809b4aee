import type { Platform } from '@handrail/contract';

/** One task's source for each platform: Windows PowerShell 5.1 on Windows, POSIX sh elsewhere. */
export type PlatformScripts = Record<Platform, string>;
