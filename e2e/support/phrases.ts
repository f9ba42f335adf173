import type { Page } from '@playwright/test';

import { tapButton } from './app';
import { getTextbox } from './forms';

/** Makes the browser report no speech voices, whichever ones the computer has. */
export function removeVoices(page: Page) {
  return page.addInitScript(() => {
    speechSynthesis.getVoices = () => [];
  });
}

export async function addPhrase(page: Page, source: string, target: string) {
  await tapButton(page, 'New phrase');
  await getTextbox(page, 'What you want to say').fill(source);
  await getTextbox(page, 'Translation').fill(target);
  await tapButton(page, 'Save');
}
