import { canAddOption } from '@/domain/branches/editOptions';
import { limits } from '@/domain/limits';
import type { BranchNode } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';

/** Returns the reason that `node` takes no further option, or undefined if it does. */
export function getOptionLimitNote(node: BranchNode): string | undefined {
  if (canAddOption(node)) return undefined;
  return i18n.t('branches:optionLimit', { maxCount: limits.optionsPerBranch });
}
