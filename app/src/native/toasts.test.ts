import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';
import { toasts } from './toasts';

jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('react-native/Libraries/Components/ToastAndroid/ToastAndroid', () => ({ default: { LONG: 1 } }));

test.each([
  ['showSuccess', 'done'],
  ['showError', 'error'],
] as const)('%s puts the whole message in the title, with the %s preset', (method, preset) => {
  toasts[method]('Message');
  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Message', preset }));
});

test('an error stays for 4 seconds on iOS, and for Toast.LENGTH_LONG on Android', () => {
  toasts.showError('Message');
  const [{ duration }] = jest.mocked(toast).mock.calls[0]!;
  expect(duration! * 1000).toBe(Platform.select({ ios: 4000, android: 1 }));
});

test('a toast is announced to the screen reader only on iOS', () => {
  toasts.showSuccess('Note saved');
  const expectedCalls = Platform.select({ ios: [['Note saved']], android: [] });
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(expectedCalls);
});
