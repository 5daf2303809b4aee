import { SessionClosedError } from './errors';

/**
 * The lifetime of the work started for one session state. Closing it discards that work's late results, so that
 * none of them can restore data after the session is locked or ended.
 */
export class SessionScope {
  private isClosed = false;
  private readonly cleanups: (() => unknown)[] = [];

  constructor(private lastOperation: Promise<unknown> = Promise.resolve()) {}

  /** Rejects with SessionClosedError when the scope closes before `operation` starts or before it settles. */
  async run<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.assertOpen();
    return operation().finally(() => this.assertOpen());
  }

  /** Starts `operation` after those enqueued before it, in this scope or an earlier one, even if the scope closes. */
  enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  /** `run`, in the order of `enqueue`. */
  runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.enqueue(() => this.run(operation));
  }

  addCleanup(cleanup: () => unknown): void {
    this.cleanups.push(cleanup);
  }

  /** Returns the next scope, whose queue starts after this scope's queue and cleanups. */
  closeAndCreateNext(): SessionScope {
    this.isClosed = true;
    const cleanupResults = this.cleanups.splice(0).map((cleanup) => cleanup());
    return new SessionScope(
      Promise.allSettled([this.lastOperation, ...cleanupResults]).then(() => undefined),
    );
  }

  assertOpen(): void {
    if (this.isClosed) throw new SessionClosedError();
  }
}
