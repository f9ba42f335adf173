import { compact, uniq } from 'es-toolkit';

import type { Source } from '@/domain/collection/types';
import { getDayNumber, type DateRange } from '@/domain/time/calendarDates';
import { i18n } from '@/i18n/i18n';
import { getOptionName } from '@/screens/branches/optionNames';
import { getDayTitle } from '@/screens/timeline/dayLabels';
import { albumStyle, branchStyle, getItemStyle, type CategoryStyle } from '@/theme/icons';

export function joinLabels(labels: (string | null | undefined)[]): string {
  return uniq(compact(labels)).join(' · ');
}

/** Returns the item's title, the option's name or "Album". */
export function getSourceTitle(source: Source): string {
  if (source.type === 'album') return i18n.t('collection:source.album');
  return source.type === 'item' ? source.item.title : getOptionName(source.branchOption.option);
}

/** Returns the names that lead to `source`, such as ["Dinner", "Kaiseki"] or ["Album", "Tea house"]. */
export function listSourceLabels(source: Source): string[] {
  const title = getSourceTitle(source);
  if (source.type === 'album') return compact([title, source.albumEntry.placeName]);
  return compact([source.branchOption?.node.branch.label, title]);
}

/** Returns "Day 3", or null for an album entry without a day. */
export function formatSourceDay({ date }: Source, trip: DateRange): string | null {
  return date && getDayTitle({ date, dayNumber: getDayNumber(date, trip) });
}

/** Returns "Day 3 · Dinner · Kaiseki". */
export function describeSource(source: Source, trip: DateRange): string {
  return joinLabels([formatSourceDay(source, trip), ...listSourceLabels(source)]);
}

export function getSourceStyle(source: Source): CategoryStyle {
  if (source.type === 'item') return getItemStyle(source.item);
  return source.type === 'option' ? branchStyle : albumStyle;
}
