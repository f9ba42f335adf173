import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import type { Coordinates } from '../src/coordinates.js';
import { connectDatabase } from '../src/db/database.js';
import { placeImports, places } from '../src/db/schema/places.js';
import { createDatabasePlaceSearch } from '../src/modules/places/databasePlaceSearch.js';
import { importPlaces } from '../src/modules/places/import/importPlaces.js';
import { currencySchema, timeZoneSchema } from '../src/schemas/fields.js';
import { PARIS_FRANCE } from './fakes/fakePlaceSearch.js';
import { createTestDatabase } from './support/testDatabase.js';

const BOSTON = { lat: 42.36, lon: -71.06 };
const KYOTO = { lat: 35.01, lon: 135.77 };

// An import takes seconds, so every test shares one. It replaces an outdated list and races a second import.
const database = connectDatabase(await createTestDatabase());
await database.insert(placeImports).values({ dataVersion: 'outdated' });
await database.insert(places).values({ ...PARIS_FRANCE, id: 0, name: 'Outdated', qualifiers: '' });
const importResults = await Promise.all([importPlaces(database), importPlaces(database)]);
const { searchPlaces } = createDatabasePlaceSearch(database);

afterAll(() => database.$client.end());

async function searchLabels(query: string, near?: Coordinates) {
  return (await searchPlaces(query, near)).map((place) => place.label);
}

async function expectFirstLabel(query: string, expectedLabel: string) {
  expect((await searchLabels(query))[0]).toBe(expectedLabel);
}

describe('importPlaces', () => {
  it('imports more than 200,000 places', async () => {
    expect(await database.$count(places)).toBeGreaterThan(200_000);
  });

  it('removes the rows of an outdated version', async () => {
    expect(await database.$count(places, sql`name = 'Outdated'`)).toBe(0);
  });

  it('imports once when two processes start together', () => {
    expect(importResults.toSorted()).toEqual([false, true]);
  });

  it('skips a current version', async () => {
    expect(await importPlaces(database)).toBe(false);
  });

  it('stores only time zones that a trip accepts', async () => {
    const rows = await database.selectDistinct({ timeZone: places.timeZone }).from(places);

    expect(rows.filter(({ timeZone }) => !timeZoneSchema.safeParse(timeZone).success)).toEqual([]);
  });

  it('stores only currencies that a trip accepts', async () => {
    const rows = await database.selectDistinct({ currency: places.currency }).from(places);

    expect(rows.filter(({ currency }) => !currencySchema.safeParse(currency).success)).toEqual([]);
  });
});

describe('searchPlaces', () => {
  it('returns the time zone, currency and language', async () => {
    const [place] = await searchPlaces('Kyoto');

    expect(place).toEqual({
      id: expect.any(String),
      name: 'Kyoto',
      label: 'Kyoto, Japan',
      kind: 'city',
      countryCode: 'JP',
      lat: 35.02107,
      lon: 135.75385,
      timeZone: 'Asia/Tokyo',
      currency: 'JPY',
      language: 'ja',
    });
  });

  it.each([
    ['zurich', 'Zürich, Switzerland'],
    ['sao paulo', 'São Paulo, Brazil'],
    ['lodz', 'Łódź, Poland'],
    ['  ＫＹＯＴＯ\u00a0', 'Kyoto, Japan'],
    ['st petersburg', 'Saint Petersburg, Russia'],
    ['kinkakuji', 'Kinkaku-ji, Kyoto, Japan'],
  ])('normalizes the spelling of "%s"', expectFirstLabel);

  it.each([
    ['München', 'Munich, Bavaria, Germany'],
    ['京都', 'Kyoto, Japan'],
    ['Deutschland', 'Germany'],
    ['USA', 'United States'],
  ])('finds the alternate name "%s"', expectFirstLabel);

  it.each([
    ['Kytoo', 'Kyoto, Japan'],
    ['Barcelna', 'Barcelona, Catalonia, Spain'],
    ['Kytoo, Japan', 'Kyoto, Japan'],
  ])('corrects the typing error in "%s"', expectFirstLabel);

  it.each([
    ['Kyoto, Japan', 'Kyoto, Japan'],
    ['Paris Texas', 'Paris, Texas, United States'],
    ['Paris, TX', 'Paris, Texas, United States'],
    ['London Ont', 'London, Ontario, Canada'],
    ['Tokyo Haneda', 'Haneda Airport (HND), Japan'],
    ['Frankfurt Airport (FRA), Germany', 'Frankfurt Airport (FRA), Germany'],
  ])('applies the qualifier in "%s"', expectFirstLabel);

  it.each([
    ['FRA', 'Frankfurt Airport (FRA), Germany'],
    ['jfk', 'John F. Kennedy International Airport (JFK), United States'],
    ['heathrow', 'London Heathrow Airport (LHR), United Kingdom'],
  ])('finds the airport "%s"', expectFirstLabel);

  it.each([
    ['Bali', 'Bali, Indonesia'],
    ['Santorini', 'Santorini, Greece'],
    ['Amalfi Coast', 'Amalfi Coast, Italy'],
    ['Yosemite', 'Yosemite National Park, United States'],
    ['Eiffel Tower', 'Eiffel Tower, Paris, France'],
    ['golden gate', 'Golden Gate Bridge, San Francisco, United States'],
    ['the louvre', 'Louvre Museum, Paris, France'],
  ])('finds the sight or informal region "%s"', expectFirstLabel);

  it.each([
    ['fra', 'France'],
    ['Lisb', 'Lisbon, Portugal'],
  ])('completes the prefix "%s"', expectFirstLabel);

  it('ranks the more prominent of two namesakes first', async () => {
    await expectFirstLabel('Cambridge', 'Cambridge, England, United Kingdom');
  });

  it('ranks the namesake near the trip first', async () => {
    expect((await searchLabels('Cambridge', BOSTON))[0]).toBe('Cambridge, Massachusetts, United States');
  });

  it('finds a place far from the trip', async () => {
    expect((await searchLabels('Berlin', KYOTO))[0]).toBe('Berlin, Germany');
  });

  it('lists a city and its region of the same name once', async () => {
    expect((await searchLabels('Kyoto')).filter((label) => label === 'Kyoto, Japan')).toHaveLength(1);
  });

  it('does not correct a query that names a known place', async () => {
    expect(await searchLabels('Iceland')).not.toContain('Ireland');
  });

  it.each([
    '',
    ' , ',
    '%',
    '🍜',
    'asdfgh',
    'Hotel',
    'Hotel Granvia Kyoto',
    'Dinner with Sam',
    'Kyoto, France',
  ])('returns nothing for "%s"', async (query) => {
    expect(await searchLabels(query, KYOTO)).toEqual([]);
  });

  it('returns at most 8 places for any text and position', async () => {
    const position = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[a-z ]{1,4}$/));
    const property = fc.asyncProperty(text, position, async (query, near) => {
      expect((await searchPlaces(query, near)).length).toBeLessThanOrEqual(8);
    });

    await fc.assert(property, { seed: 1, numRuns: 100 });
  });

  it('accepts a position that is barely off the equator and the prime meridian', async () => {
    expect((await searchLabels('Accra', { lat: 1e-321, lon: 5e-324 }))[0]).toBe('Accra, Ghana');
  });
});
