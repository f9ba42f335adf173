import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { extractText, getDocumentProxy } from 'unpdf';

import { buildPlanSnapshot, buildPricedOption, type NodeSpec } from '../test/planFactories';
import { seedTrip, type Account } from './support/account';
import { openTrip } from './support/app';
import { openExport, printSharedPdf } from './support/export';
import { expect, test } from './support/fixtures';

async function exportTrip(page: Page, account: Account, nodeSpecs: NodeSpec[]) {
  await seedTrip(account, buildPlanSnapshot(nodeSpecs));
  await openTrip(page, account);
  await openExport(page);
  const bytes = await printSharedPdf(page, test.info().outputPath('export.pdf'));

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pageTexts = (await extractText(pdf)).text.map((pageText) => pageText.replace(/\s+/g, ' '));
  const pageWidthPt = (await pdf.getPage(1)).getViewport({ scale: 1 }).width;
  return { text: pageTexts.join(' '), pageTexts, pageWidthPt };
}

test('acceptance check 11: the PDF lists only chosen options and the total', async ({ page, account }) => {
  const { text } = await exportTrip(page, account, [
    { title: 'Museum', costMinor: 10000 },
    {
      options: [buildPricedOption('Steakhouse', 4000), buildPricedOption('Ramen', 2500, { isChosen: true })],
    },
  ]);

  expect(text).toContain('Ramen €25.00');
  expect(text).not.toContain('Steakhouse');
  expect(text).toContain('Total €125.00');
});

test('prints each of 40 items on one day whole on one page', async ({ page, account }) => {
  const items = range(10, 50).map((number) => ({
    title: `Stop ${number}`,
    notes: `Meet here\nNote ${number}`,
  }));

  const { pageTexts } = await exportTrip(page, account, items);

  const wholeRows = pageTexts.flatMap((pageText) => pageText.match(/Stop (\d+) Meet here Note \1/g) ?? []);
  expect(wholeRows).toHaveLength(40);
});

test('continues a note that is longer than a page', async ({ page, account }) => {
  const notes = range(150)
    .map((number) => `Line ${number}`)
    .join('\n');

  const { text } = await exportTrip(page, account, [{ notes }]);

  expect(text.match(/Line \d+/g)).toHaveLength(150);
});

test('names the trip at the foot of a later page', async ({ page, account }) => {
  const { pageTexts } = await exportTrip(
    page,
    account,
    range(40).map(() => ({ title: 'Museum' })),
  );

  expect(pageTexts[1]).toContain('Berlin in spring');
});

test('prints a trip with one item on one page', async ({ page, account }) => {
  const { pageTexts } = await exportTrip(page, account, [{ title: 'Museum' }]);

  expect(pageTexts).toHaveLength(1);
});

test('prints accents, Japanese, emoji and markup as typed', async ({ page, account }) => {
  const titles = ['Świnoujście', '浅草寺', 'Ramen 🍜 <b>& tea'];

  const { text } = await exportTrip(
    page,
    account,
    titles.map((title) => ({ title })),
  );

  for (const title of titles) expect(text).toContain(title);
});

for (const [locale, paperName, expectedWidthPt] of [
  ['en-US', 'Letter', 612],
  ['de-DE', 'A4', 595],
] as const) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({ locale });

    test(`prints on ${paperName}`, async ({ page, account }) => {
      const { pageWidthPt } = await exportTrip(page, account, [{ title: 'Museum' }]);

      expect(pageWidthPt).toBeCloseTo(expectedWidthPt, 0);
    });
  });
}
