import { orderBy } from 'es-toolkit';

import type { Combination } from '@/domain/budget/combinations';
import type { BranchOption } from '@/domain/timeline/nodes';
import { i18n } from '@/i18n/i18n';
import { describeOption } from '@/screens/branches/optionNames';

const MAX_NAMED_CHOICES = 3;
const MAX_NAMED_DIFFERENCES = 2;
/** The no-break space keeps the dot from starting a line. */
const SEPARATOR = '\u00a0· ';

function getSurchargeMinor({ node, option }: BranchOption): number {
  return option.costMinor - Math.min(...node.options.map(({ costMinor }) => costMinor));
}

export function isDescribedByDifferences({ choices }: Combination): boolean {
  return choices.length > MAX_NAMED_CHOICES;
}

/** Names every option, or with many branches only those that differ from the current choices. */
export function describeCombination(combination: Combination): string {
  const { choices, differences, isCurrent } = combination;
  if (!isDescribedByDifferences(combination)) {
    return choices.map(({ option }) => describeOption(option)).join(SEPARATOR);
  }
  if (isCurrent) return i18n.t('budget:combinations.currentChoices');

  // The listed combinations share most of their cheapest options, so the others distinguish them.
  const parts = orderBy(differences, [getSurchargeMinor], ['desc'])
    .slice(0, MAX_NAMED_DIFFERENCES)
    .map(({ node, option }) =>
      i18n.t('budget:combinations.difference', { branch: node.branch.label, option: describeOption(option) }),
    );
  const unnamedCount = differences.length - parts.length;
  const text = parts.join('\n');
  return unnamedCount > 0
    ? text + SEPARATOR + i18n.t('budget:combinations.more', { count: unnamedCount })
    : text;
}
