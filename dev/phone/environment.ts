import type { Unsubscribe } from '../../app/src/ports/environment';
import type { Ports } from '../../app/src/ports/Ports';
import type { RegionalSettings } from '../../app/src/ports/region';
import type { PhoneState, PhoneStore } from './phoneState';

export interface EnvironmentControls {
  setNetworkConnected(isConnected: boolean): void;
  moveToBackground(): void;
  moveToForeground(): void;
  /** Advances the wall clock and the monotonic clock. Timers are not affected. */
  advanceClock(durationMs: number): void;
  /** Advances only the wall clock, as when the phone sleeps. */
  advanceWallClock(durationMs: number): void;
  /** Moves only the wall clock back, as when the user changes the time. */
  setClockBack(durationMs: number): void;
  /** Returns the wall clock to the real time. */
  resetClock(): void;
  setRegionalSettings(settings: RegionalSettings): void;
}

export function createEnvironment(store: PhoneStore): {
  ports: Pick<Ports, 'clock' | 'region' | 'lifecycle' | 'connectivity'>;
  controls: EnvironmentControls;
} {
  function subscribeToField<Field extends keyof PhoneState>(
    field: Field,
    listener: (value: PhoneState[Field]) => void,
  ): Unsubscribe {
    let reportedValue = store.getState()[field];
    return store.subscribe(({ [field]: value, isKilled }) => {
      if (isKilled || value === reportedValue) return;
      reportedValue = value;
      listener(value);
    });
  }

  function shiftClocks(wallMs: number, monotonicMs: number): void {
    store.setState((state) => ({
      wallClockOffsetMs: state.wallClockOffsetMs + wallMs,
      monotonicClockOffsetMs: state.monotonicClockOffsetMs + monotonicMs,
    }));
  }

  return {
    ports: {
      clock: {
        getWallTime: () => Date.now() + store.getState().wallClockOffsetMs,
        getMonotonicTime: () => performance.now() + store.getState().monotonicClockOffsetMs,
      },
      region: { getSettings: () => store.getState().regionalSettings },
      lifecycle: {
        getState: () => store.getState().appState,
        subscribe: (listener) => subscribeToField('appState', listener),
      },
      connectivity: {
        isConnected: () => store.getState().isNetworkConnected,
        subscribe: (listener) => subscribeToField('isNetworkConnected', listener),
      },
    },
    controls: {
      setNetworkConnected: (isNetworkConnected) => store.setState({ isNetworkConnected }),
      moveToBackground: () => store.setState({ appState: 'background' }),
      moveToForeground: () => store.setState({ appState: 'active' }),
      advanceClock: (durationMs) => shiftClocks(durationMs, durationMs),
      advanceWallClock: (durationMs) => shiftClocks(durationMs, 0),
      setClockBack: (durationMs) => shiftClocks(-durationMs, 0),
      resetClock: () => store.setState({ wallClockOffsetMs: 0 }),
      setRegionalSettings: (regionalSettings) => store.setState({ regionalSettings }),
    },
  };
}
