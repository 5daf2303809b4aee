import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';
import { toasts } from './toasts';

jest.mock('burnt', () => ({ toast: jest.fn() }));

test.each([
  ['showSuccess', 'done'],
  ['showError', 'error'],
] as const)('%s puts the whole message in the title, with the %s preset', (method, preset) => {
  toasts[method]('Message');
  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Message', preset }));
});

test('a toast is announced to the screen reader only on iOS', () => {
  toasts.showSuccess('Note saved');
  const expectedCalls = Platform.select({ ios: [['Note saved']], android: [] });
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(expectedCalls);
});
