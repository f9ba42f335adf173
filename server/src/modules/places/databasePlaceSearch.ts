import { sql, type SQL } from 'drizzle-orm';
import { EARTH_RADIUS_KM, type Coordinates } from '../../coordinates.js';
import type { Database } from '../../db/database.js';
import type { PlaceSearch } from './placeSearch.js';
import type { Place } from './schemas.js';
import { listCorrectedTerms, listSearchTerms, type SearchTerm } from './searchTerms.js';
import { toSearchKey, toSearchWords } from './searchWords.js';

// One score point equals a tenfold population: a village scores about 3 and a capital about 9.
const NEARNESS_BONUS = 4;
const NEARNESS_DECAY_KM = 300;
/** A result at or above this score is taken as intended, so the query is not checked for typing errors. */
const CONFIDENT_SCORE = 6.5;
/** A typing error is corrected only to a name whose score, with its nearness bonus, reaches this value. */
const MIN_CORRECTED_SCORE = 7;
const CORRECTION_PENALTY = 3;
/** A short prefix matches tens of thousands of names, so it completes only to prominent ones. */
const MIN_PREFIX_SCORE_BY_BYTE_LENGTH: Record<number, number> = { 1: 7, 2: 6, 3: 4.8 };
const DEFAULT_MIN_PREFIX_SCORE = 1;
const MAX_RESULT_COUNT = 8;

type ScoredPlace = Place & { score: number };

function selectPrefixMatches(prefix: string): SQL {
  const minScore = MIN_PREFIX_SCORE_BY_BYTE_LENGTH[Buffer.byteLength(prefix)] ?? DEFAULT_MIN_PREFIX_SCORE;
  return sql`
    select place_id, prefix_score as score, '' as patterns
    from place_names
    where search_key > ${prefix} and search_key < ${`${prefix}\u{10FFFF}`} and prefix_score >= ${minScore}`;
}

function selectExactMatches(terms: SearchTerm[]): SQL {
  const searchKeys = sql.param(terms.map((term) => term.searchKey));
  const patterns = sql.param(terms.map((term) => term.qualifierPatterns.join(',')));
  // `offset 0` keeps one index look-up per term. Without it, a few thousand terms cause a full scan.
  return sql`
    select place_id, exact_score as score, patterns
    from unnest(${searchKeys}::text[], ${patterns}::text[]) as terms (search_key, patterns)
    cross join lateral (select * from place_names where search_key = terms.search_key offset 0) as names`;
}

function buildNearnessBonus(near: Coordinates): SQL {
  // Rounded, because PostgreSQL raises an error where a product underflows.
  const [lat, lon] = [near.lat.toFixed(4), near.lon.toFixed(4)];
  const cosine = sql`sind(${lat}) * sind(lat) + cosd(${lat}) * cosd(lat) * cosd(lon - ${lon})`;
  const distanceKm = sql`acos(greatest(-1, least(1, ${cosine}))) * ${EARTH_RADIUS_KM}`;
  return sql`exp(-${distanceKm} / ${NEARNESS_DECAY_KM}) * ${NEARNESS_BONUS}`;
}

async function rankMatches(database: Database, matches: SQL, near?: Coordinates): Promise<ScoredPlace[]> {
  const { rows } = await database.execute<ScoredPlace>(sql`
    select id::text, name, label, kind, country_code as "countryCode", lat, lon, time_zone as "timeZone",
      currency, language, max(matches.score) + ${near ? buildNearnessBonus(near) : 0} as score
    from (${matches}) as matches
    join places on places.id = matches.place_id
    where qualifiers like all (string_to_array(matches.patterns, ','))
    group by places.id
    order by score desc, places.id
    limit ${MAX_RESULT_COUNT}`);
  return rows;
}

/** Sorts by score and keeps the first place with each label, since a user cannot tell the others apart. */
function selectBestPlaces(scoredPlaces: ScoredPlace[]): Place[] {
  return scoredPlaces
    .toSorted((first, second) => second.score - first.score)
    .filter((place, index, sorted) => sorted.findIndex(({ label }) => label === place.label) === index)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ score, ...place }) => place);
}

/** Searches the tables that `importPlaces` fills. */
export function createDatabasePlaceSearch(database: Database): PlaceSearch {
  function findAsTyped(query: string, near?: Coordinates): Promise<ScoredPlace[]> {
    const exactMatches = selectExactMatches(listSearchTerms(query));
    const prefixMatches = selectPrefixMatches(toSearchKey(toSearchWords(query)));
    return rankMatches(database, sql`${exactMatches} union all ${prefixMatches}`, near);
  }

  async function findCorrected(query: string, near?: Coordinates): Promise<ScoredPlace[]> {
    const terms = listCorrectedTerms(query);
    if (terms.length === 0) return [];
    const matches = sql`${selectExactMatches(terms)} where is_primary`;
    const correctedPlaces = await rankMatches(database, matches, near);
    return correctedPlaces
      .filter((place) => place.score >= MIN_CORRECTED_SCORE)
      .map((place) => ({ ...place, score: place.score - CORRECTION_PENALTY }));
  }

  return {
    async searchPlaces(query, near) {
      if (toSearchWords(query).length === 0) return [];
      const typedPlaces = await findAsTyped(query, near);
      const isConfident = typedPlaces.some((place) => place.score >= CONFIDENT_SCORE);
      const correctedPlaces = isConfident ? [] : await findCorrected(query, near);
      return selectBestPlaces([...typedPlaces, ...correctedPlaces]);
    },
  };
}
