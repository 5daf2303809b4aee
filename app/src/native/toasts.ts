import { toast } from 'burnt';
import { AccessibilityInfo, Platform, ToastAndroid } from 'react-native';
import type { Toasts } from '../ports/interaction';

// On Android, burnt multiplies the seconds by 1000 and passes the result where SHORT or LONG belongs.
const errorDuration = Platform.OS === 'android' ? ToastAndroid.LONG / 1000 : 4;
const successOptions = { preset: 'done', haptic: 'success', duration: 2 } as const;
const errorOptions = { preset: 'error', haptic: 'error', duration: errorDuration } as const;

function showToast(message: string, options: typeof successOptions | typeof errorOptions): void {
  // Android shows only `title`.
  toast({ title: message, ...options });
  // TalkBack reads system toasts by itself; the iOS toast is an ordinary view.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export const toasts: Toasts = {
  showSuccess: (message) => showToast(message, successOptions),
  showError: (message) => showToast(message, errorOptions),
};
