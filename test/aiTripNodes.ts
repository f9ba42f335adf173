import { buildTimes } from './planFactories';

const DAY_2 = '2027-04-06';

export const zoo = { title: 'Zoo', costMinor: 4000, ...buildTimes('09:00', '10:00', DAY_2) };
export const tower = { title: 'Tower', costMinor: 2000, ...buildTimes('10:30', '12:00', DAY_2) };
export const bookedLunch = {
  title: 'Lunch',
  reservationCode: 'QX7L2P',
  ...buildTimes('12:30', '13:30', DAY_2),
};
export const park = { title: 'Park', costMinor: 0, ...buildTimes('14:30', '16:00', DAY_2) };
export const morning = {
  label: 'Morning',
  day: DAY_2,
  options: [{ name: 'Outdoors', isChosen: true, items: [zoo, tower] }],
};
export const afternoon = {
  label: 'Afternoon',
  day: DAY_2,
  options: [
    { name: 'Stroll', items: [park] },
    { name: 'Swim', items: [{ ...park, title: 'Lake' }] },
  ],
};
