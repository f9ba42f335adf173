import airportData, { type Airport } from 'airport-data-js';
import { getDistanceKm } from '../../../coordinates.js';
import { timeZoneSchema } from '../../../schemas/fields.js';
import { toSearchWords } from '../searchWords.js';
import {
  buildPrimaryName,
  buildSecondaryName,
  formatLabel,
  listWordSuffixes,
  type PlaceEntry,
  type SearchName,
} from './placeEntry.js';
import { groupTowns, type Town } from './towns.js';

const PROMINENCE_BY_TYPE: Record<string, number> = { large_airport: 6, medium_airport: 4.5 };
const DEFAULT_PROMINENCE = 3.5;
const UPPERCASE_CODE_BONUS = 5;
const LOWERCASE_CODE_BONUS = 1.25;
const GENERIC_WORDS = ['airport', 'international', 'regional', 'municipal'];
const MIN_SERVED_POPULATION = 100_000;
const MAX_SERVED_DISTANCE_KM = 65;

/** "FRA" names the airport, whereas "fra" is more likely the start of "France". */
function buildCodeNames(code: string, prominence: number): SearchName[] {
  return [
    { searchKey: code, isPrimary: false, exactScore: prominence + UPPERCASE_CODE_BONUS, prefixScore: 0 },
    {
      searchKey: code.toLowerCase(),
      isPrimary: false,
      exactScore: prominence + LOWERCASE_CODE_BONUS,
      prefixScore: 0,
    },
  ];
}

/** `countryCities` are in descending order of population. */
function buildAirportEntry(airport: Airport, countryCities: [Town, ...Town[]]): PlaceEntry {
  const [{ country, timeZone: countryTimeZone }] = countryCities;
  const position = { lat: Number(airport.latitude), lon: Number(airport.longitude) };
  const servedCity = countryCities.find((city) => getDistanceKm(city, position) <= MAX_SERVED_DISTANCE_KM);
  const hasValidTimeZone = timeZoneSchema.safeParse(airport.time).success;
  const prominence = PROMINENCE_BY_TYPE[airport.type] ?? DEFAULT_PROMINENCE;

  const name = airport.airport.trim();
  const specificWords = toSearchWords(name).filter((word) => !GENERIC_WORDS.includes(word));
  const shortNames = listWordSuffixes(specificWords);
  const cityNames = servedCity ? [servedCity.name] : [];

  return {
    name,
    label: formatLabel([`${name} (${airport.iata})`, country.name]),
    kind: 'airport',
    ...position,
    timeZone: hasValidTimeZone ? airport.time : (servedCity?.timeZone ?? countryTimeZone),
    country,
    qualifierWords: [...GENERIC_WORDS, ...toSearchWords([airport.iata, ...cityNames].join(' '))],
    searchNames: [
      buildPrimaryName(name, prominence),
      ...buildCodeNames(airport.iata, prominence),
      ...shortNames.map((shortName) => buildSecondaryName(shortName, prominence)),
      ...[...shortNames, ...specificWords.slice(0, 1), ...cityNames].map((shortName) =>
        buildSecondaryName(`${shortName} airport`, prominence),
      ),
    ],
  };
}

/** The package's `has_scheduled_service` filter matches no row. Rows without an ICAO code are not airfields. */
function hasPassengerFlights({ iata, icao, scheduled_service: scheduledService }: Airport): boolean {
  return Boolean(iata && icao) && scheduledService === 'TRUE';
}

export async function loadAirportEntries(towns: Town[]): Promise<PlaceEntry[]> {
  const cities = towns.filter((town) => town.population >= MIN_SERVED_POPULATION || town.isCapital);
  const citiesByCountryCode = groupTowns(cities, (city) => city.country.code);
  const airports = await airportData.findAirports({});
  return airports.filter(hasPassengerFlights).flatMap((airport) => {
    const countryCities = citiesByCountryCode.get(airport.country_code);
    return countryCities ? [buildAirportEntry(airport, countryCities)] : [];
  });
}
