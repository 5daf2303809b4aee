/** Runs `task` one at a time. Any number of calls during a run cause one more run, which they all await. */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let isRequested = false;
  let currentRuns: Promise<void> | null = null;

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRequested) {
        isRequested = false;
        await task();
      }
    } finally {
      currentRuns = null;
    }
  }

  return () => {
    isRequested = true;
    currentRuns ??= runWhileRequested();
    return currentRuns;
  };
}
