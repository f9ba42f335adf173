import type { Page } from '@playwright/test';

type UrlPattern = Parameters<Page['route']>[0];

/** Leaves matching requests without a response, which keeps a screen in its loading state. */
export async function stallRequests(page: Page, url: UrlPattern) {
  await page.route(url, () => {});
}

export async function failRequests(page: Page, url: UrlPattern, status = 500, code = 'internal_error') {
  await page.route(url, (route) => route.fulfill({ status, json: { code } }));
}
