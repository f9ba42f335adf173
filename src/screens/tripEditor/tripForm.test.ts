import { buildTrip } from '../../../test/factories';
import { applyCurrency, applyDestination, buildNewTripValues, buildTripValues } from './tripForm';

const NEW_VALUES = buildNewTripValues({
  languageTag: 'en-US',
  timeZone: 'America/Chicago',
  currencyCode: 'USD',
});
const KYOTO = { name: 'Kyoto', lat: 35, lon: 135, timeZone: 'Asia/Tokyo', currency: 'JPY' };
const LISBON = { name: 'Lisbon', lat: 38, lon: -9, timeZone: 'Europe/Lisbon', currency: 'EUR' };

it('follows a second destination', () => {
  const values = applyDestination(applyDestination(NEW_VALUES, KYOTO, KYOTO), LISBON, LISBON);

  expect(values).toMatchObject({ title: 'Trip to Lisbon', timeZone: 'Europe/Lisbon', currency: 'EUR' });
});

it('keeps a title and currency that the user entered', () => {
  const values = applyDestination({ ...NEW_VALUES, title: 'Honeymoon', currency: 'CHF' }, KYOTO, KYOTO);

  expect(values).toMatchObject({ title: 'Honeymoon', currency: 'CHF' });
});

it('keeps the zone and currency of an existing trip', () => {
  const values = applyDestination(buildTripValues(buildTrip(), 'en-US'), KYOTO, KYOTO);

  expect(values).toMatchObject({ timeZone: 'Europe/Berlin', currency: 'EUR' });
});

it('rounds the budget to the digits of a new currency', () => {
  expect(applyCurrency({ ...NEW_VALUES, budget: '1200.50' }, 'JPY').budget).toBe('1,201');
});
