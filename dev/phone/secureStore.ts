import type { Clock } from '../../app/src/ports/environment';
import {
  SecureStoreError,
  type DeviceSecurity,
  type SecureItemName,
  type SecureStore,
} from '../../app/src/ports/security';
import { invalidatedItemValue } from './authenticator';
import type { PhonePlatform, PhoneStore } from './phoneState';
import { beginWrite, suspendIfKilled } from './processFaults';

/** Android's Keystore accepts the gated key without a prompt for this long after an authentication. */
const androidKeyValidityMs = 5_000;

export function createSecureStore(
  store: PhoneStore,
  platform: PhonePlatform,
  { deviceSecurity, clock }: { deviceSecurity: DeviceSecurity; clock: Clock },
): SecureStore {
  let authenticatedAt = -Infinity;

  async function authenticate(): Promise<void> {
    const elapsedMs = Math.abs(clock.getWallTime() - authenticatedAt);
    if (platform === 'android' && elapsedMs < androidKeyValidityMs) return;
    if (store.getState().appState === 'background') {
      throw new SecureStoreError(platform === 'ios' ? 'interactionNotAllowed' : 'unknown');
    }
    const isApproved = await deviceSecurity.authenticateOwner('Unlock Handrail');
    if (!isApproved) throw new SecureStoreError('notAuthenticated');
    authenticatedAt = clock.getWallTime();
  }

  async function deleteItem(name: SecureItemName): Promise<void> {
    await beginWrite(store);
    const { [name]: _deletedValue, ...secureItems } = store.getState().secureItems;
    store.setState({ secureItems });
  }

  return {
    async readItem(name) {
      await suspendIfKilled(store);
      const value = store.getState().secureItems[name];
      if (value === undefined) return null;
      if (value === invalidatedItemValue) throw new SecureStoreError('keyInvalidated');
      if (name === 'key.gated') await authenticate();
      return value;
    },
    async writeItem(name, value) {
      await suspendIfKilled(store);
      if (store.getState().isDiskFull) throw new SecureStoreError('unknown');
      // iOS deletes and then adds, so a failure between the two loses the item.
      if (platform === 'ios') await deleteItem(name);
      if (name === 'key.gated') {
        if (!store.getState().hasPasscode) throw new SecureStoreError('passcodeNotSet');
        if (platform === 'android') await authenticate();
      }
      await beginWrite(store);
      store.setState((state) => ({ secureItems: { ...state.secureItems, [name]: value } }));
    },
    async hasItem(name) {
      await suspendIfKilled(store);
      return name in store.getState().secureItems;
    },
    deleteItem,
  };
}
