import type { AiJobSummary } from '@/api/types';

type Progress = AiJobSummary['progress'];

/** `request` lasts until the server reports its first step. */
export type StepName = 'request' | NonNullable<Progress>['step'];

export interface JobStep {
  name: StepName;
  state: 'done' | 'active' | 'pending';
}

const stepNamesByMode: Record<AiJobSummary['mode'], StepName[]> = {
  fast: ['request', 'outline', 'days'],
  quality: ['request', 'search', 'outline', 'days'],
  alternative: ['request', 'alternatives'],
};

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

/** Returns a number from 0 to 1, in which every step has the same weight. */
export function getProgressRatio(mode: AiJobSummary['mode'], progress: Progress): number {
  if (!progress) return 0;
  const stepNames = stepNamesByMode[mode];
  return (
    (stepNames.indexOf(progress.step) + progress.completedCount / progress.totalCount) / stepNames.length
  );
}
