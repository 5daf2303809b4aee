import { setTimeout as delay } from 'node:timers/promises';
import { isJobActive, type JobDetail } from '@handrail/contract';
import type { ApiClient } from '../../../../dev/workspace/apiClient';

/** Polls until `isExpected` holds, by default until the job has finished. The result has all of its output. */
export async function waitForJob(
  client: ApiClient,
  { id }: { id: string },
  isExpected: (job: JobDetail) => unknown = (job) => !isJobActive(job),
): Promise<JobDetail> {
  let output = '';
  for (let offset = 0; ;) {
    const page = await client.getJob({ id, offset });
    output += page.output;
    offset = page.nextOffset;
    if (page.hasMoreOutput) continue;
    const job = { ...page, output };
    if (isExpected(job)) return job;
    if (!isJobActive(job))
      throw new Error(`Job ${id} ended unexpectedly as ${job.status}: ${job.statusDetail}`);
    await delay(50);
  }
}

/** A promise that stays pending until `open` is called, for holding an operation at a chosen point. */
export function createLatch() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { opened, open };
}
