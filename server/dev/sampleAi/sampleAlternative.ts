import type {
  Alternative,
  AlternativeData,
  AlternativeItem,
  ItemData,
} from '../../src/modules/ai/alternative/prompts.js';
import { isStop } from '../../src/modules/ai/generation/venues.js';
import type { AlternativeType } from '../../src/modules/ai/schemas.js';
import { buildClockSpan, parseClockSpan, type MinuteSpan } from './clock.js';
import { replaceStops, replaceTransport } from './sampleReplacements.js';

const textByType: Record<AlternativeType, Pick<Alternative, 'name' | 'summary'>> = {
  rain: { name: 'If it rains', summary: 'Close by, and under a roof.' },
  slower: { name: 'Take it easy', summary: 'Less to fit in, time to spare.' },
  cheaper: { name: 'On a budget', summary: 'The same area, for less.' },
  quiet: { name: 'Quiet corners', summary: 'Places that most visitors miss.' },
};

const MIN_STOP_MINUTES = 45;
const MAX_STOP_MINUTES = 120;
const MAX_STOP_COUNT = 6;
const TRANSFER_MINUTES = 15;

/** Returns the part of the window before any overnight journey departs. */
function getWindowSpan({ window, overnightJourneys }: AlternativeData): MinuteSpan {
  return parseClockSpan({ start: window.start, end: overnightJourneys[0]?.time?.start ?? window.end });
}

/** Returns the time of the current plan's stops within the window, or the window if they have no times. */
function getAvailableSpan(data: AlternativeData): MinuteSpan {
  const windowSpan = getWindowSpan(data);
  const spans = data.currentPlan.items.flatMap((item) =>
    item.time && isStop(item) ? parseClockSpan(item.time) : [],
  );
  if (spans.length === 0) return windowSpan;
  return {
    startMinute: Math.max(windowSpan.startMinute, Math.min(...spans.map(({ startMinute }) => startMinute))),
    endMinute: Math.min(windowSpan.endMinute, Math.max(...spans.map(({ endMinute }) => endMinute))),
  };
}

function getLabel({ startMinute, endMinute }: MinuteSpan): string {
  if (startMinute >= 17 * 60) return 'Evening';
  if (startMinute >= 12 * 60) return 'Afternoon';
  return endMinute > 14 * 60 ? 'Daytime' : 'Morning';
}

/** A slower plan drops the last sight, or the last stop if all are meals. */
function selectStops({ type, currentPlan }: AlternativeData): Pick<ItemData, 'kind' | 'cost'>[] {
  const stops = currentPlan.items.filter(isStop);
  if (stops.length === 0) return [{ kind: 'sight', cost: null }];
  if (type !== 'slower' || stops.length === 1) return stops;
  return stops.toSpliced(
    stops.findLastIndex(({ kind }) => kind !== 'meal'),
    1,
  );
}

/** Returns the timed transport among `items`, at unchanged times. */
function listKeptJourneys(items: ItemData[], data: AlternativeData): AlternativeItem[] {
  return items.flatMap(({ time, ...item }) =>
    time && !isStop(item) ? { ...replaceTransport(item, data), ...time } : [],
  );
}

function floorToFiveMinutes(minutes: number): number {
  return Math.floor(minutes / 5) * 5;
}

export function buildSampleAlternative(data: AlternativeData): Alternative {
  const span = getAvailableSpan(data);
  const availableMinutes = span.endMinute - span.startMinute;
  const maxStopCount = Math.min(MAX_STOP_COUNT, Math.ceil(availableMinutes / MIN_STOP_MINUTES));
  const replacements = replaceStops(selectStops(data).slice(0, maxStopCount), data);

  const intervalMinutes = floorToFiveMinutes((availableMinutes + TRANSFER_MINUTES) / replacements.length);
  const visitMinutes = Math.min(MAX_STOP_MINUTES, intervalMinutes - TRANSFER_MINUTES);
  const restMinutes = data.type === 'slower' ? 15 : 0;
  const stops = replacements.map((replacement, index) => ({
    ...replacement,
    ...buildClockSpan(span.startMinute + index * intervalMinutes, visitMinutes - restMinutes),
  }));

  const { items } = data.currentPlan;
  const firstStopIndex = Math.max(
    0,
    items.findIndex((item) => item.time && isStop(item)),
  );
  const earlierJourneys = listKeptJourneys(items.slice(0, firstStopIndex), data);
  const laterJourneys = listKeptJourneys(items.slice(firstStopIndex), data).filter(
    (journey) => parseClockSpan(journey).startMinute >= span.endMinute,
  );
  return {
    ...textByType[data.type],
    label: getLabel(span),
    items: [...earlierJourneys, ...stops, ...laterJourneys],
  };
}
