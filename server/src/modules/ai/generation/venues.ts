import type { Violation } from './violations.js';

export interface Visit {
  kind: string;
  title: string;
  placeName: string | null;
}

const FILLER_WORDS = /\b(the|a|an|of|to|at|visit|explore|see|tour)\b/g;

/** Returns the same key for "Visit the Tenryū-ji" and "Tenryuji". */
export function normalizeName(name: string): string {
  const key = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(FILLER_WORDS, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
  return key || name;
}

/** Two visits are to the same venue if they share a key: a title or a place name. */
function getVenueKeys({ title, placeName }: Visit): string[] {
  return (placeName ? [title, placeName] : [title]).map(normalizeName);
}

export function isSameVenue(first: Visit, second: Visit): boolean {
  const secondKeys = getVenueKeys(second);
  return getVenueKeys(first).some((key) => secondKeys.includes(key));
}

/** A stop is anything but transport. */
export function isStop({ kind }: Pick<Visit, 'kind'>): boolean {
  return kind !== 'transport';
}

function isSight({ kind }: Pick<Visit, 'kind'>): boolean {
  return kind === 'sight';
}

/** Records which owner (a day, or a part of one) holds each sight, while replies arrive concurrently. */
export class SightRegistry {
  private readonly entryByKey = new Map<string, { ownerId: string; title: string }>();

  /** Replaces the sights of `ownerId`, and returns those that repeat each other or another owner's. */
  registerSights<Sight extends Visit>(ownerId: string, visits: Sight[]): Sight[] {
    for (const [key, entry] of this.entryByKey) {
      if (entry.ownerId === ownerId) this.entryByKey.delete(key);
    }

    const repeatedSights: Sight[] = [];
    for (const sight of visits.filter(isSight)) {
      const keys = getVenueKeys(sight);
      if (keys.some((key) => this.entryByKey.has(key))) {
        repeatedSights.push(sight);
      } else {
        keys.forEach((key) => this.entryByKey.set(key, { ownerId, title: sight.title }));
      }
    }
    return repeatedSights;
  }

  listOtherTitles(ownerId: string): string[] {
    const otherEntries = [...this.entryByKey.values()].filter((entry) => entry.ownerId !== ownerId);
    return [...new Set(otherEntries.map(({ title }) => title))];
  }
}

export function createRepeatViolation({ title }: Visit): Violation {
  return { rule: 'repeated_sight', message: `"${title}" is already in the trip. Use another place.` };
}
