import { addEventListener, getInitialURL } from 'expo-linking';
import { Share } from 'react-native';

import type { AppLinks } from '../appLinks';

export const appLinks: AppLinks = {
  async shareMessage(message) {
    const { action } = await Share.share({ message });
    return action === Share.sharedAction;
  },

  subscribe(listener) {
    void getInitialURL().then((url) => url && listener(url));
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
