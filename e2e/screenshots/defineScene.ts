import { mkdir, writeFile } from 'node:fs/promises';

import type { CDPSession, Page } from '@playwright/test';
import sharp from 'sharp';

import type { Account } from '../support/account';
import { test } from '../support/fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_CAPTURE_ATTEMPTS = 6;
const GAP_PX = 24;

const SMALL_VIEWPORT = { width: 320, height: 568 };
const REGULAR_INSETS = { top: 47, bottom: 34 };
const SMALL_INSETS = { top: 20, bottom: 0 };

/** The app reads its insets and its frame at the end of a CSS transition that a change of the insets starts. */
async function setInsets(page: Page, session: CDPSession, insets: typeof REGULAR_INSETS) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // The transition starts with the next frame, which a capture forces.
  await page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } });
  await page.waitForFunction(
    () => !document.getAnimations().some((animation) => animation instanceof CSSTransition),
  );
}

async function switchToSmallPhone(page: Page, session: CDPSession) {
  // A browser reports no layout event for new padding, so the bottom inset changes before the size does.
  await setInsets(page, session, { ...REGULAR_INSETS, bottom: SMALL_INSETS.bottom });
  await page.setViewportSize(SMALL_VIEWPORT);
  await setInsets(page, session, SMALL_INSETS);
}

/** Captures until two images in a row are equal. A skeleton never settles, so the attempts are bounded. */
async function captureSettledImage(page: Page, variant: string, name: string) {
  let image = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 1; attempt < MAX_CAPTURE_ATTEMPTS; attempt++) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
  }
  await mkdir(`${OUTPUT_DIRECTORY}/${variant}`, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/${variant}/${name}.png`, image);
  return image;
}

/**
 * Declares a screenshot of the state that `arrangeScene` leaves. It is saved in light, in dark and on a small
 * phone, and as one image of the three side by side.
 */
export function defineScene(
  name: string,
  arrangeScene: (fixtures: { page: Page; account: Account }) => Promise<void>,
) {
  test(name, async ({ page, account }) => {
    const session = await page.context().newCDPSession(page);
    await setInsets(page, session, REGULAR_INSETS);
    await arrangeScene({ page, account });
    const lightImage = await captureSettledImage(page, 'light', name);

    await page.emulateMedia({ colorScheme: 'dark' });
    const darkImage = await captureSettledImage(page, 'dark', name);

    await page.emulateMedia({ colorScheme: 'light' });
    await switchToSmallPhone(page, session);
    const smallImage = await captureSettledImage(page, 'small', name);

    const join = { across: 3, shim: GAP_PX, background: '#808080' };
    await sharp([lightImage, darkImage, smallImage], { join }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  });
}
