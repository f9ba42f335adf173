import { range } from 'es-toolkit';

import { buildTimeline } from '@/domain/timeline/buildTimeline';
import type { TimelineDay } from '@/domain/timeline/types';

import { buildPlan } from '../../../test/planFactories';
import { buildSixtyDayTrip } from '../../../test/timelineTrips';
import { truncateToFirstScreen } from './truncateToFirstScreen';

function listNodeCounts(days: TimelineDay[]) {
  return days.map(({ nodes }) => nodes.length);
}

it('truncates a day that is longer than the screen', () => {
  const { days } = buildTimeline(buildSixtyDayTrip(25));

  expect(listNodeCounts(truncateToFirstScreen(days, 0))).toEqual([9]);
});

it('keeps as many short days as fill the screen', () => {
  const { days } = buildTimeline(buildSixtyDayTrip(1));

  expect(listNodeCounts(truncateToFirstScreen(days, 0))).toEqual([1, 1, 1]);
});

it('counts a branch as several rows', () => {
  const { days } = buildPlan(range(5).map(() => ({ options: [{ name: 'A' }] })));

  expect(listNodeCounts(truncateToFirstScreen(days, 0))).toEqual([3]);
});

it('keeps the days before startIndex whole', () => {
  const { days } = buildTimeline(buildSixtyDayTrip(25));

  expect(listNodeCounts(truncateToFirstScreen(days, 2))).toEqual([25, 25, 9]);
});
