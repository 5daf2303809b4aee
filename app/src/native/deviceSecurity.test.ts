import { authenticateAsync } from 'expo-local-authentication';
import JailMonkey from 'jail-monkey';
import { deviceSecurity } from './deviceSecurity';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('jail-monkey', () => ({ isJailBroken: jest.fn(() => true) }));
jest.mock('react-native-keychain', () => ({}));

test('the prompt accepts a strong biometric and keeps the passcode fallback', async () => {
  expect(await deviceSecurity.authenticateOwner('Run script')).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Run script',
    biometricsSecurityLevel: 'strong',
  });
});

test('a cancelled prompt does not authenticate', async () => {
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  expect(await deviceSecurity.authenticateOwner('Run script')).toBe(false);
});

test('a prompt that cannot be shown does not authenticate', async () => {
  jest.mocked(authenticateAsync).mockRejectedValueOnce(new Error('No activity'));
  expect(await deviceSecurity.authenticateOwner('Run script')).toBe(false);
});

test('a jailbreak is reported', () => {
  expect(deviceSecurity.isJailbroken()).toBe(true);
});

test('a failed jailbreak check reports no jailbreak', () => {
  jest.mocked(JailMonkey.isJailBroken).mockImplementationOnce(() => {
    throw new Error('Not linked');
  });
  expect(deviceSecurity.isJailbroken()).toBe(false);
});
