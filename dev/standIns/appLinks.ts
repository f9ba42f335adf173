import type { AppLinks } from '@/services/appLinks';

/** Opening the preview at /join/CODE stands in for starting the app from an invite link. */
export const appLinks: AppLinks = {
  shareMessage: async (message) =>
    window.prompt('On a phone this opens the share sheet with:', message) !== null,

  subscribe(listener) {
    listener(window.location.href);
    // A reload is a restart, which must not open the link again.
    window.history.replaceState(null, '', '/');
    return () => {};
  },
};
