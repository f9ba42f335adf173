import { sumBy } from 'es-toolkit';

import type { AiJobSummary } from '@/api/types';

type Progress = AiJobSummary['progress'];

/** `request` lasts until the server reports its first step. */
type StepName = 'request' | NonNullable<Progress>['step'];

interface JobStep {
  name: StepName;
  state: 'done' | 'active' | 'pending';
}

const stepNamesByMode: Record<AiJobSummary['mode'], StepName[]> = {
  fast: ['request', 'outline', 'days'],
  quality: ['request', 'search', 'outline', 'days'],
  alternative: ['request', 'alternatives'],
};

/** The relative duration of each step. */
const weightByStep: Record<StepName, number> = {
  request: 1,
  search: 2,
  outline: 2,
  days: 6,
  alternatives: 3,
};

/** The request reports no progress. It counts as half done, so that the bar is never empty. */
const REQUEST_STEP_RATIO = 0.5;

export function isJobRunning({ status }: Pick<AiJobSummary, 'status'>): boolean {
  return status === 'queued' || status === 'running';
}

export function getActiveStepName(progress: Progress): StepName {
  return progress?.step ?? 'request';
}

export function listJobSteps(mode: AiJobSummary['mode'], progress: Progress): JobStep[] {
  const activeIndex = stepNamesByMode[mode].indexOf(getActiveStepName(progress));
  return stepNamesByMode[mode].map((name, index) => {
    if (index === activeIndex) return { name, state: 'active' };
    return { name, state: index < activeIndex ? 'done' : 'pending' };
  });
}

/** Returns a number from 0 to 1. */
export function getProgressRatio(mode: AiJobSummary['mode'], progress: Progress): number {
  const steps = listJobSteps(mode, progress);
  const ratioByState = {
    done: 1,
    active: progress ? progress.completedCount / progress.totalCount : REQUEST_STEP_RATIO,
    pending: 0,
  };
  const completedWeight = sumBy(steps, ({ name, state }) => weightByStep[name] * ratioByState[state]);
  return completedWeight / sumBy(steps, ({ name }) => weightByStep[name]);
}
