import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../screenReader';

export const screenReader: ScreenReader = {
  // Without `queue`, iOS cuts off the previous message.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  subscribe(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};
