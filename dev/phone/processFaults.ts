import type { PhoneStore } from './phoneState';

/** Never settles once the process is killed, so that no more of the caller's code runs. */
export function suspendIfKilled(store: PhoneStore): Promise<void> {
  return store.getState().isKilled ? new Promise(() => {}) : Promise.resolve();
}

/** Counts one write towards `killAtWrite`. Await it immediately before applying the write. */
export function beginWrite(store: PhoneStore): Promise<void> {
  const { writesUntilKill } = store.getState();
  if (writesUntilKill === 1) store.setState({ isKilled: true, writesUntilKill: null });
  else if (writesUntilKill !== null) store.setState({ writesUntilKill: writesUntilKill - 1 });
  return suspendIfKilled(store);
}

export interface FaultControls {
  /** Database, secure store and preference writes reject. Deletions still succeed. */
  setDiskFull(isDiskFull: boolean): void;
  /** Afterwards, storage and HTTP calls never settle. */
  killProcess(): void;
  /**
   * Kills the process just before its `writeNumber`th secure store or database write from now, counting
   * from 1. On iOS, `writeItem` is two writes: a delete and an add.
   */
  killAtWrite(writeNumber: number): void;
}

export function createFaultControls(store: PhoneStore): FaultControls {
  return {
    setDiskFull: (isDiskFull) => store.setState({ isDiskFull }),
    killProcess: () => store.setState({ isKilled: true }),
    killAtWrite: (writesUntilKill) => store.setState({ writesUntilKill }),
  };
}
