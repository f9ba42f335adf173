import { isLetterName } from '@/domain/branches/optionLetters';
import type { TimelineOption } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';

/** Returns the option's name, or "Option B" if the user has not named it. */
export function getOptionName({ option, letter }: TimelineOption): string {
  return isLetterName(option.name) ? i18n.t('branches:unnamedOption', { letter }) : option.name;
}
