import { minBy } from 'es-toolkit';

const MODE_PATTERNS = [
  { mode: 'flight', pattern: /\b(flights?|fly|flying|plane)\b/i },
  { mode: 'train', pattern: /\b(train|rail|railway|metro|subway|tram|cable car)\b/i },
  { mode: 'bus', pattern: /\b(bus|coach|shuttle)\b/i },
  { mode: 'car', pattern: /\b(car|drive|driving|taxi|cab)\b/i },
  { mode: 'ferry', pattern: /\b(ferry|boat|cruise|water taxi|water bus)\b/i },
  { mode: 'walk', pattern: /\b(walk|walking|hike|on foot)\b/i },
  { mode: 'bicycle', pattern: /\b(bikes?|bicycles?|cycle|cycling)\b/i },
] as const;

export type TransportMode = (typeof MODE_PATTERNS)[number]['mode'];

/** Returns the mode that `title` names first, as 'bus' in "Bus to the ferry", or 'train' if it names none. */
export function inferTransportMode(title: string): TransportMode {
  const matches = MODE_PATTERNS.filter(({ pattern }) => pattern.test(title));
  return minBy(matches, ({ pattern }) => title.search(pattern))?.mode ?? 'train';
}
