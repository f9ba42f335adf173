import type { ItemKind } from '@/api/types';
import { IsListOf, IsText, readAmountMinor, Satisfies } from '@/components/fields/validators';
import type { NewDecision } from '@/domain/branches/createBranches';
import { limits } from '@/domain/limits';
import { isExistingLocalTime } from '@/domain/time/localTimes';
import { getDefaultTimeZone } from '@/domain/timeline/editItems';
import type { Timeline } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';

import { PricedOptionForm } from '../PricedOptionForm';

const MIN_OPTION_COUNT = 2;

/** A row that the user left blank is ignored. */
function listFilledOptions(options: PricedOptionForm[]): PricedOptionForm[] {
  return options.filter(({ name, price }) => name !== '' || price.trim() !== '');
}

export class DecisionForm {
  day = '';
  timeZone = '';
  kind: ItemKind = 'meal';

  @Satisfies((time: string | null, { day, timeZone }: DecisionForm) =>
    time === null || isExistingLocalTime({ date: day, time }, timeZone)
      ? undefined
      : i18n.t('branches:addDecision.skippedTime'),
  )
  startTime: string | null = null;

  @IsText(limits.titleLength)
  label = '';

  @IsListOf(PricedOptionForm)
  @Satisfies((options: PricedOptionForm[]) =>
    listFilledOptions(options).length < MIN_OPTION_COUNT
      ? i18n.t('branches:addDecision.tooFewOptions')
      : undefined,
  )
  options: PricedOptionForm[] = [];
}

export function hasTypedText({ label, options }: DecisionForm): boolean {
  return label !== '' || listFilledOptions(options).length > 0;
}

export function getDayValues(timeline: Timeline, day: string): Pick<DecisionForm, 'day' | 'timeZone'> {
  return { day, timeZone: getDefaultTimeZone(timeline, { day, optionId: null }) };
}

export function getDefaultLabel(kind: ItemKind): string {
  return i18n.t(`branches:addDecision.defaultLabels.${kind}`);
}

export function toNewDecision(
  { day, startTime, kind, label, options }: DecisionForm,
  tripCurrency: string,
): NewDecision {
  return {
    day,
    startTime,
    kind,
    label: label || getDefaultLabel(kind),
    options: listFilledOptions(options).map((option) => ({
      name: option.name,
      costMinor: readAmountMinor(option.price, option, tripCurrency),
    })),
  };
}
