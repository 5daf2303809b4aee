import { authenticateAsync } from 'expo-local-authentication';
import JailMonkey from 'jail-monkey';
import { isPasscodeAuthAvailable } from 'react-native-keychain';
import type { DeviceSecurity } from '../ports/security';

export const deviceSecurity: DeviceSecurity = {
  hasPasscode: isPasscodeAuthAvailable,
  authenticateOwner: (promptTitle) =>
    authenticateAsync({ promptMessage: promptTitle, biometricsSecurityLevel: 'strong' }).then(
      (result) => result.success,
      () => false,
    ),
  isJailbroken() {
    // The result only decides a warning, so a failed check must not prevent signing in.
    try {
      return JailMonkey.isJailBroken();
    } catch {
      return false;
    }
  },
};
