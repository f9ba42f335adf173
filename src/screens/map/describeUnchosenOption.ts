import type { BranchOption } from '@/domain/timeline/nodes';
import { i18n } from '@/i18n/i18n';
import { getOptionName } from '@/screens/branches/optionNames';

/** Returns "Not chosen · If it rains", or "Undecided · If it rains". */
export function describeUnchosenOption({ node, option }: BranchOption): string {
  return i18n.t(node.chosenOption ? 'map:stop.notChosen' : 'map:stop.undecided', {
    optionName: getOptionName(option),
  });
}
