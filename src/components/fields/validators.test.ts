import { IsAmount, IsListOf, IsText, MoneyForm, validateForm } from './validators';

class PriceForm extends MoneyForm {
  @IsText(5, () => 'Enter a name.') name = '';
  @IsAmount() price = '';
}

class PriceListForm {
  @IsListOf(PriceForm) prices = [];
}

const VALID_VALUES = { name: 'Ramen', price: '1200', currency: 'JPY', languageTag: 'en-US' };

it('returns no errors for valid values', () => {
  expect(validateForm(PriceForm, VALID_VALUES)).toEqual({});
});

it.each(['  ', '\u200B'])('treats %j as missing text', (name) => {
  expect(validateForm(PriceForm, { ...VALID_VALUES, name })).toEqual({ name: 'Enter a name.' });
});

it('names the limit and the excess of long text', () => {
  expect(validateForm(PriceForm, { ...VALID_VALUES, name: 'Tonkatsu' })).toEqual({
    name: 'Use at most 5 characters (3 too many).',
  });
});

it.each([
  ['JPY', '12.5', 'JPY has no decimals.'],
  ['EUR', '0.125', 'EUR has at most 2 decimals.'],
  ['EUR', '1,2,3', 'Enter one amount, like 12.50.'],
])('explains why %s %s is not an amount', (currency, price, expected) => {
  expect(validateForm(PriceForm, { ...VALID_VALUES, currency, price })).toEqual({ price: expected });
});

it('puts the error of a list entry at the index of that entry', () => {
  const values = { prices: [VALID_VALUES, { ...VALID_VALUES, name: '' }] };

  expect(validateForm(PriceListForm, values)).toEqual({ prices: [undefined, { name: 'Enter a name.' }] });
});
