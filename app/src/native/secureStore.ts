import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type SetOptions,
} from 'react-native-keychain';
import {
  SecureStoreError,
  type SecureItemName,
  type SecureStore,
  type SecureStoreErrorCode,
} from '../ports/security';

// Android rejects an empty user name.
const userName = 'handrail';

const gatedOptions: SetOptions = {
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM,
  authenticationPrompt: { title: 'Unlock Handrail' },
};

const ungatedOptions: SetOptions = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

const errorCodesByKeychainCode = new Map<unknown, SecureStoreErrorCode>([
  [ERROR_CODE.AUTH_CANCELED, 'notAuthenticated'],
  [ERROR_CODE.AUTH_ERROR, 'notAuthenticated'],
  [ERROR_CODE.BIOMETRIC_LOCKOUT, 'notAuthenticated'],
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT, 'notAuthenticated'],
  [ERROR_CODE.BIOMETRIC_TIMEOUT, 'notAuthenticated'],
  [ERROR_CODE.BIOMETRIC_TEMPORARILY_UNAVAILABLE, 'notAuthenticated'],
  [ERROR_CODE.BIOMETRIC_UNAVAILABLE, 'notAuthenticated'],
  [ERROR_CODE.BIOMETRIC_VENDOR_ERROR, 'notAuthenticated'],
  [ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED, 'interactionNotAllowed'],
  [ERROR_CODE.AUTH_INVALIDATED, 'keyInvalidated'],
  [ERROR_CODE.PASSCODE_NOT_SET, 'passcodeNotSet'],
]);

function getOptions(name: SecureItemName): SetOptions {
  return { service: name, ...(name === 'key.gated' ? gatedOptions : ungatedOptions) };
}

function throwSecureStoreError(error: { code?: unknown }): never {
  throw new SecureStoreError(errorCodesByKeychainCode.get(error.code) ?? 'unknown');
}

async function deleteItem(name: SecureItemName): Promise<void> {
  await resetGenericPassword({ service: name }).catch(throwSecureStoreError);
}

export const secureStore: SecureStore = {
  async readItem(name) {
    const credentials = await getGenericPassword(getOptions(name)).catch(throwSecureStoreError);
    return credentials ? credentials.password : null;
  },
  async writeItem(name, value) {
    const options = getOptions(name);
    const result = await setGenericPassword(userName, value, options).catch(throwSecureStoreError);
    if (!result) throw new SecureStoreError('unknown');
    // With any other cipher, Android would return the gated key without authentication.
    if (Platform.OS === 'android' && result.storage !== options.storage) {
      await deleteItem(name);
      throw new SecureStoreError('unknown');
    }
  },
  hasItem: (name) => hasGenericPassword({ service: name }).catch(throwSecureStoreError),
  deleteItem,
};
