import type { PreferenceStore } from '../../app/src/ports/preferences';
import type { PhoneStore } from './phoneState';
import { suspendIfKilled } from './processFaults';

export function createPreferenceStore(store: PhoneStore): PreferenceStore {
  return {
    async readText() {
      await suspendIfKilled(store);
      return store.getState().preferencesText;
    },
    async writeText(preferencesText) {
      await suspendIfKilled(store);
      if (store.getState().isDiskFull) throw new Error('ENOSPC: no space left on device');
      store.setState({ preferencesText });
    },
  };
}
