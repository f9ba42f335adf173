import { getMoneyFormatter } from '@/domain/money/formatMoney';

import { buildItem } from '../../../test/factories';
import { applyKind, applyPlace, buildItemValues, toItemFields } from './itemForm';

const KYOTO = { name: 'Kyoto', lat: 35, lon: 135, timeZone: 'Asia/Tokyo' };
const START_AT = '2027-04-05T16:00:00.000Z';

function buildValues(overrides) {
  return buildItemValues(buildItem(overrides), getMoneyFormatter('EUR', 'en-US'));
}

it('gives an item without a time the zone of its place', () => {
  expect(applyPlace(buildValues(), KYOTO, KYOTO).schedule.timeZone).toBe('Asia/Tokyo');
});

it('keeps the zone of a stored time when the place changes', () => {
  expect(applyPlace(buildValues({ startAt: START_AT }), KYOTO, KYOTO).schedule.timeZone).toBe(
    'Europe/Berlin',
  );
});

it('fills in an empty title with the name of the place', () => {
  expect(applyPlace(buildValues({ title: '' }), KYOTO, KYOTO).title).toBe('Kyoto');
});

it('keeps a typed title when the place changes', () => {
  expect(applyPlace(buildValues({ title: 'Day trip' }), KYOTO, KYOTO).title).toBe('Day trip');
});

it('keeps an existing time when the kind becomes stay', () => {
  expect(applyKind(buildValues({ startAt: START_AT }), 'stay').schedule.startTime).toBe('18:00');
});

it('removes the default stay times when the kind changes again', () => {
  expect(applyKind(applyKind(buildValues(), 'stay'), 'meal').schedule).toEqual(buildValues().schedule);
});

it('keeps stored times that equal the default stay times when the kind changes', () => {
  const values = buildValues({
    kind: 'stay',
    startAt: '2027-04-05T13:00:00.000Z',
    endAt: '2027-04-06T09:00:00.000Z',
  });

  expect(applyKind(values, 'transport').schedule).toEqual(values.schedule);
});

it('keeps the face value of the cost if the currency changed while the form was open', () => {
  expect(toItemFields({ ...buildValues(), cost: '40.00' }, 'JPY').costMinor).toBe(40);
});
