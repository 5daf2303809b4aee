import { readFile } from 'node:fs/promises';

/** False also for a zombie, which `kill(pid, 0)` reports as existing. */
export async function isProcessRunning(pid: string): Promise<boolean> {
  return /^State:\s+[^Z\s]/m.test(await readFile(`/proc/${pid}/status`, 'utf8').catch(() => ''));
}
