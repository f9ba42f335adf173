import { buildCostLine, buildItem, buildSnapshot } from '../../../test/factories';
import { previewCurrencyChange } from './currencyChange';

it('takes a rounded amount as the example', () => {
  const snapshot = buildSnapshot({
    items: [buildItem({ costMinor: 4000 })],
    costLines: [buildCostLine({ amountMinor: 1250 })],
  });

  expect(previewCurrencyChange(snapshot, 'JPY')).toEqual({
    example: { fromMinor: 1250, toMinor: 13 },
    roundedCount: 1,
  });
});

it('rounds nothing between currencies with the same digits', () => {
  const snapshot = buildSnapshot({ items: [buildItem({ costMinor: 1250 })] });

  expect(previewCurrencyChange(snapshot, 'USD').roundedCount).toBe(0);
});

it('returns null if every amount is free or missing', () => {
  expect(
    previewCurrencyChange(buildSnapshot({ items: [buildItem({ costMinor: 0 }), buildItem()] }), 'JPY'),
  ).toBeNull();
});
