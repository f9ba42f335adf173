import { z } from 'zod';
import { getDistanceKm } from '../../../coordinates.js';
import { toSearchWords } from '../searchWords.js';
import { LANDMARKS_PATH, readTsvRows } from './dataFiles.js';
import {
  buildPrimaryName,
  buildSecondaryName,
  formatLabel,
  listWordSuffixes,
  type PlaceEntry,
} from './placeEntry.js';
import { groupTowns, type Town } from './towns.js';

const landmarkRowSchema = z.object({
  name: z.string(),
  kind: z.enum(['sight', 'region']),
  countryCode: z.string(),
  townName: z.string(),
  lat: z.coerce.number(),
  lon: z.coerce.number(),
  aliases: z.array(z.string()),
});

/** A sight or an informal region, with the GeoNames town that supplies its country and time zone. */
type Landmark = z.infer<typeof landmarkRowSchema> & { town: Town };

const LANDMARK_PROMINENCE = 7;
/** People add or omit these: "Louvre" and "Louvre Museum", "Kinkaku-ji" and "Kinkaku-ji Temple". */
const GENERIC_WORDS = (
  'art basilica bay beach bridge by castle cathedral coast desert falls fountain gallery garden gardens ' +
  'island islands lake market memorial monastery mount museum national of palace park shrine square ' +
  'station temple the tower valley'
).split(' ');

export async function loadLandmarks(towns: Town[]): Promise<Landmark[]> {
  const rows = await readTsvRows(LANDMARKS_PATH, ([name, kind, countryCode, townName, lat, lon, aliases]) =>
    landmarkRowSchema.parse({
      name,
      kind,
      countryCode,
      townName,
      lat,
      lon,
      aliases: aliases?.split(';') ?? [],
    }),
  );
  const townNames = new Set(rows.map((row) => row.townName));
  const townsByName = groupTowns(towns, (town) => (townNames.has(town.name) ? town.name : undefined));

  return rows.map((row) => {
    const [town] = (townsByName.get(row.townName) ?? [])
      .filter(({ country }) => country.code === row.countryCode)
      .sort((first, second) => getDistanceKm(first, row) - getDistanceKm(second, row));
    if (!town) {
      throw new Error(`townName (${row.townName}) of ${row.name} is not a town in ${row.countryCode}`);
    }
    return { ...row, town };
  });
}

/** Returns the parts of `name` that identify it: "Fushimi Inari" and "Inari" for "Fushimi Inari Shrine". */
function listShortNames(name: string): string[] {
  return listWordSuffixes(toSearchWords(name).filter((word) => !GENERIC_WORDS.includes(word)));
}

export function buildLandmarkEntry({ name, kind, lat, lon, aliases, town }: Landmark): PlaceEntry {
  const { country, region, timeZone } = town;
  const names = [name, ...aliases];
  return {
    name,
    label: formatLabel([name, kind === 'sight' ? town.name : undefined, country.name]),
    kind,
    lat,
    lon,
    timeZone,
    country,
    qualifierWords: [...toSearchWords(town.name), ...(region?.qualifierWords ?? []), ...GENERIC_WORDS],
    searchNames: [
      ...names.map((fullName) => buildPrimaryName(fullName, LANDMARK_PROMINENCE)),
      ...names.flatMap(listShortNames).map((shortName) => buildSecondaryName(shortName, LANDMARK_PROMINENCE)),
    ],
  };
}
