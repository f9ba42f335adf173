import type { ItemKind } from '@/api/types';
import { IsListOf, IsText, readAmountMinor, Satisfies } from '@/components/fields/validators';
import type { NewDecision } from '@/domain/branches/createBranches';
import { limits } from '@/domain/limits';
import { i18n } from '@/i18n/i18n';

import { PricedOptionForm } from '../PricedOptionForm';

const MIN_OPTION_COUNT = 2;

/** A row that the user left blank is ignored. */
function listFilledOptions(options: PricedOptionForm[]): PricedOptionForm[] {
  return options.filter(({ name, price }) => name !== '' || price.trim() !== '');
}

export class DecisionForm {
  day = '';
  startTime: string | null = null;
  kind: ItemKind = 'meal';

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

export function getDefaultLabel(kind: ItemKind): string {
  return i18n.t(`branches:addDecision.defaultLabels.${kind}`);
}

export function toNewDecision({ day, startTime, kind, label, options }: DecisionForm): NewDecision {
  return {
    day,
    startTime,
    kind,
    label: label || getDefaultLabel(kind),
    options: listFilledOptions(options).map((option) => ({
      name: option.name,
      costMinor: readAmountMinor(option.price, option),
    })),
  };
}
