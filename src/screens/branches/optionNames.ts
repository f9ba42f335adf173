import { isLetterName } from '@/domain/branches/optionLetters';
import type { TimelineOption } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';

/** Returns the option's name, or "Option B" if the user has not named it. */
export function getOptionName({ option, letter }: TimelineOption): string {
  return isLetterName(option.name) ? i18n.t('branches:unnamedOption', { letter }) : option.name;
}

/** Names an option where its items are not shown. An unnamed one takes the title of its first item. */
export function describeOption(timelineOption: TimelineOption): string {
  const { option, items } = timelineOption;
  const [firstItem] = items;
  if (!firstItem || !isLetterName(option.name)) return getOptionName(timelineOption);
  const { title } = firstItem;
  return items.length === 1 ? title : i18n.t('branches:itemAndMore', { title, otherCount: items.length - 1 });
}
