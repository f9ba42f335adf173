import type { SearchResult } from '../../../adapters/webSearch.js';
import type { Item, Option } from '../../records/schemas.js';
import { getMedianCoordinates, hasCoordinates, type PlausibleArea } from '../generation/coordinates.js';
import { buildItem, buildRecordBase, SORT_INDEX_STEP, type ItemContext } from '../generation/records.js';
import type { DraftInput, DraftResult } from '../schemas.js';
import type { Choice, Outline, OutlineDay, Slot } from './prompts.js';
import { getOverBudgetMinor, listChoices } from './rules.js';

export interface PlannedDay extends OutlineDay {
  slots: Slot[];
}

interface GeneratedDraft {
  tripId: string;
  input: DraftInput;
  outline: Outline;
  days: PlannedDay[];
  searchResults: SearchResult[];
  isSample: boolean;
}

interface SlotContext extends ItemContext {
  searchResultUrls: Set<string>;
}

type SlotRecords = Pick<DraftResult, 'items' | 'branches' | 'options'>;

/** A city's radius includes its day trips. */
const radiusKmByScope: Record<Outline['scope'], number> = { city: 150, region: 600, country: 3000 };

function getPlausibleArea({ input, outline, days }: GeneratedDraft): PlausibleArea {
  const destination = { lat: input.destLat, lon: input.destLon };
  const center = hasCoordinates(destination)
    ? destination
    : getMedianCoordinates(days.flatMap(({ slots }) => listChoices(slots)));
  return { centers: [center].filter(hasCoordinates), radiusKm: radiusKmByScope[outline.scope] };
}

/** One choice becomes a main-line item. Several become a branch, with the first option chosen. */
function buildSlotRecords(slot: Slot, sortIndex: number, context: SlotContext): SlotRecords {
  const { start, end, label, choices } = slot;
  const buildChoiceItem = (choice: Choice, optionId: string | null): Item => {
    const { sourceUrl, tip } = choice;
    const links = sourceUrl !== null && context.searchResultUrls.has(sourceUrl) ? [sourceUrl] : [];
    return buildItem({ ...choice, start, end }, { optionId, sortIndex, notes: tip ?? '', links }, context);
  };
  if (choices.length === 1) {
    return { items: choices.map((choice) => buildChoiceItem(choice, null)), branches: [], options: [] };
  }

  const branchBase = buildRecordBase(context.tripId);
  const items: Item[] = [];
  const options: Option[] = [];
  for (const [index, choice] of choices.entries()) {
    const option: Option = {
      ...buildRecordBase(context.tripId),
      branchId: branchBase.id,
      name: choice.shortName,
      sortIndex: (index + 1) * SORT_INDEX_STEP,
      source: 'manual',
      tag: null,
      notes: '',
    };
    options.push(option);
    items.push(buildChoiceItem(choice, option.id));
  }
  const branch = {
    ...branchBase,
    label,
    day: context.date,
    sortIndex,
    chosenOptionId: options[0]?.id ?? null,
  };
  return { items, branches: [branch], options };
}

export function buildDraftResult(draft: GeneratedDraft): DraftResult {
  const { tripId, input, outline, days, searchResults, isSample } = draft;
  const context = {
    tripId,
    timeZone: input.timeZone,
    currency: input.currency,
    plausibleArea: getPlausibleArea(draft),
    searchResultUrls: new Set(searchResults.map(({ url }) => url)),
  };
  const slotRecords = days.flatMap(({ date, slots }) =>
    slots.map((slot, index) => buildSlotRecords(slot, (index + 1) * SORT_INDEX_STEP, { ...context, date })),
  );

  return {
    isSample,
    tripId,
    title: outline.title,
    days: days.map(({ date, area, theme, slots }) => ({
      date,
      area,
      theme,
      overBudgetMinor: getOverBudgetMinor(slots, input),
    })),
    items: slotRecords.flatMap(({ items }) => items),
    branches: slotRecords.flatMap(({ branches }) => branches),
    options: slotRecords.flatMap(({ options }) => options),
  };
}
