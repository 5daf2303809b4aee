import { isEqual } from 'es-toolkit';
import type { Services } from '../../../core/services';
import { OutputBuffer } from '../output/OutputBuffer';

/** The live state of a running job, held in memory until it can be saved. */
export class JobProgress {
  readonly output = new OutputBuffer();
  /** What the job is waiting for. */
  statusDetail: string | null = null;
  isConfirming = false;
  private savedState: unknown = { statusDetail: null, isConfirming: false, currentLine: '' };

  constructor(
    private readonly services: Services,
    private readonly jobId: string,
  ) {}

  /** Idempotent. Saves nothing once the job has been given an outcome. */
  async saveChanges(): Promise<void> {
    const { services, jobId, output, statusDetail, isConfirming } = this;
    const chunks = output.listUnsavedChunks();
    const currentLine = output.getCurrentLine();
    const state = { statusDetail, isConfirming, currentLine };
    if (chunks.length === 0 && isEqual(state, this.savedState)) return;

    await services.database.transaction().execute(async (transaction) => {
      const run = await transaction
        .updateTable('jobRuns')
        .set({ isConfirming, currentLine })
        .where('jobId', '=', jobId)
        .returning('cancelledById')
        .executeTakeFirst();
      if (!run) return;
      if (!run.cancelledById) {
        await transaction
          .updateTable('jobs')
          .set({ statusDetail })
          .where('id', '=', jobId)
          .where('statusDetail', 'is distinct from', statusDetail)
          .execute();
      }
      if (chunks.length === 0) return;
      await transaction
        .insertInto('jobOutputChunks')
        .values(chunks.map((chunk) => ({ ...chunk, jobId, createdAt: services.clock.getTime() })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    });
    output.releaseChunks(chunks);
    this.savedState = state;
  }
}
