import type { LinkOpener } from '@/services/types';

async function openTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const links: LinkOpener = {
  openWebPage: openTab,
  openExternalUrl: openTab,
  openSystemSettings: async () =>
    window.alert("On a phone this opens Branchline's page in the system settings."),
};
