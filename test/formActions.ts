import { formatDate } from '@/domain/time/formatDates';

import { pressButton, pressByRole, typeText } from './renderApp';

/** Opens the picker of a field whose name is "label" or "label, value". */
export function openField(label: string) {
  return pressButton(new RegExp(`^${label}(,|$)`));
}

/** `date` must be in the month that the open calendar shows. */
export function pressCalendarDate(date: string) {
  return pressButton(formatDate(date, 'full'));
}

export async function selectDateRange(startDate: string, endDate: string) {
  await openField('Dates');
  await pressCalendarDate(startDate);
  await pressCalendarDate(endDate);
  await pressButton('Done');
}

export async function selectTime(label: string, time: string) {
  await openField(label);
  await typeText('Time', time);
  await pressButton('Done');
}

/** Selects the time zone or currency whose title is `title`. */
export async function selectChoice(label: string, title: string) {
  await openField(label);
  await typeText(/^Search by/, title);
  await pressByRole('radio', title);
}

export async function searchPlace(label: string, text: string) {
  await openField(label);
  await typeText('Search or type a place', text);
}
