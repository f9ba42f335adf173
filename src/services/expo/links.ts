import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { LinkOpener } from '../types';

export const links: LinkOpener = {
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
  async openExternalUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
