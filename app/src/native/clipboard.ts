import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../ports/interaction';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
