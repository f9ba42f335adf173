import { test as baseTest, expect } from '@playwright/test';

import { createAccount, type Account } from './account';

/** `account` is a new user with no trips. An uncaught error in `page` fails the test. */
export const test = baseTest.extend<{ account: Account }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  account: async ({}, provide) => provide(await createAccount()),
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
