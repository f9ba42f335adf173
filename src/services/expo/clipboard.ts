import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../types';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
