import type { Area, City, Venue } from '../catalog.js';

const themeByDistrict = {
  'Old Town': 'First look around',
  'Market Quarter': 'Stalls and street food',
  'Museum Quarter': 'Collections and cafés',
  'Garden District': 'Green spaces',
  'Artisan Quarter': 'Workshops and makers',
  'University Quarter': 'Courtyards and books',
  'Theatre District': 'Stages and squares',
  'Upper Town': 'Views from above',
  'Lower Town': 'Everyday streets',
  'New Town': 'The modern side',
  'Station Quarter': 'Halls and arcades',
  'Warehouse District': 'Old walls, new uses',
};

/** With the districts, these give each day of the longest trip an area of its own. */
const DISTRICT_PREFIXES = ['', 'North ', 'East ', 'South ', 'West '];

const venueTemplates: Pick<Venue, 'name' | 'price' | 'tags'>[] = [
  { name: 'guided walk', price: 14, tags: ['history'] },
  { name: 'food market', price: 0, tags: ['food', 'shopping'] },
  { name: 'viewpoint', price: 6, tags: ['nature'] },
  { name: 'park', price: 0, tags: ['nature', 'kids'] },
  { name: 'mural trail', price: 0, tags: ['art'] },
  { name: 'main square', price: 0, tags: ['shopping'] },
  { name: 'back streets', price: 0, tags: ['quiet'] },
  { name: 'walled garden', price: 3, tags: ['quiet', 'nature'] },
  { name: 'history museum', price: 10, tags: ['indoor', 'history'] },
  { name: 'art gallery', price: 8, tags: ['indoor', 'quiet', 'art'] },
  { name: 'craft workshop', price: 18, tags: ['indoor', 'kids'] },
  { name: 'library', price: 0, tags: ['indoor', 'quiet'] },
];

export function createGenericVenues(areaName: string): Venue[] {
  return venueTemplates.map((venue) => ({
    ...venue,
    name: `${areaName} ${venue.name}`,
    lat: null,
    lon: null,
  }));
}

const areas: Area[] = DISTRICT_PREFIXES.flatMap((prefix) =>
  Object.entries(themeByDistrict).map(([district, theme]) => {
    const name = `${prefix}${district}`;
    return { name, theme, venues: createGenericVenues(name) };
  }),
);

/** For any other destination, and for the days after a known city's areas run out. */
export const genericCity: Omit<City, 'name' | 'pattern'> = {
  currency: 'EUR',
  fare: 2,
  transitName: 'Bus',
  meals: [
    { name: 'Savoury pastries', price: 5, isVegetarian: true },
    { name: 'Street food', price: 8, isVegetarian: false },
    { name: 'Soup and salad', price: 10, isVegetarian: true },
    { name: 'Café plates', price: 14, isVegetarian: true },
    { name: 'Home cooking', price: 17, isVegetarian: false },
    { name: 'Seasonal menu', price: 22, isVegetarian: true },
    { name: 'Grill house', price: 28, isVegetarian: false },
    { name: 'Tasting menu', price: 60, isVegetarian: false },
  ],
  areas,
};
