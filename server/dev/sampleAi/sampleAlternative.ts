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
  rain: { name: 'If it rains', summary: 'The same part of the day, under a roof.' },
  slower: { name: 'Take it easy', summary: 'Less to fit in, and time to spare.' },
  cheaper: { name: 'On a budget', summary: 'The same part of the day, for less.' },
  quiet: { name: 'Quiet corners', summary: 'Places that most visitors miss.' },
};

const MIN_STOP_MINUTES = 45;
const MAX_STOP_MINUTES = 120;
const MAX_STOP_COUNT = 6;
const TRANSFER_MINUTES = 15;

/** Returns the current plan's own time within the window, or the window if the plan has no times. */
function getAvailableSpan({ window, currentPlan }: AlternativeData): MinuteSpan {
  const windowSpan = parseClockSpan(window);
  const spans = currentPlan.items.flatMap((item) =>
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

/** Returns the current plan's transport before and after `span`, which the new plan needs too. */
function listTransport(data: AlternativeData, span: MinuteSpan): AlternativeItem[] {
  const { currentPlan, window } = data;
  return currentPlan.items.flatMap(({ time, ...item }) => {
    if (!time || isStop(item)) return [];
    const { startMinute, endMinute } = parseClockSpan(time);
    const durationMinutes = Math.min(endMinute, parseClockSpan(window).endMinute) - startMinute;
    if (durationMinutes <= 0 || (endMinute > span.startMinute && startMinute < span.endMinute)) return [];
    return { ...replaceTransport(item, data), ...buildClockSpan(startMinute, durationMinutes) };
  });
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

  return {
    ...textByType[data.type],
    label: getLabel(span),
    items: [...stops, ...listTransport(data, span)].sort((first, second) =>
      first.start.localeCompare(second.start),
    ),
  };
}
