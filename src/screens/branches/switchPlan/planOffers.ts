import { selectOptionsByTag, type PlanName, type PlanSwitch } from '@/domain/branches/switchPlan';
import type { Timeline } from '@/domain/timeline/types';

export interface PlanOffer extends PlanSwitch {
  name: PlanName;
}

const PLAN_NAMES: PlanName[] = [
  'main',
  'rain',
  'backup',
  'slower',
  'cheaper',
  'quiet',
  'cheapest',
  'mostVoted',
];
const ALWAYS_LISTED_NAMES: PlanName[] = ['main', 'rain', 'backup', 'cheapest'];

/** Lists the same plans for every `date`, so that the tiles stay in place when the scope changes. */
export function listPlanOffers(timeline: Timeline, date: string | null): PlanOffer[] {
  const { members, options } = timeline.snapshot;
  const isListed = (name: PlanName): boolean =>
    name === 'mostVoted'
      ? members.length > 1
      : ALWAYS_LISTED_NAMES.includes(name) || options.some(({ tag }) => tag === name);
  return PLAN_NAMES.filter(isListed).map((name) => ({ name, ...selectOptionsByTag(timeline, name, date) }));
}

/** Returns the offer `preferredName` if it would change a choice, or else the first one that would. */
export function findSelectedOffer(offers: PlanOffer[], preferredName: PlanName): PlanOffer | undefined {
  const applicableOffers = offers.filter(({ choices }) => choices.length > 0);
  return applicableOffers.find(({ name }) => name === preferredName) ?? applicableOffers[0];
}
