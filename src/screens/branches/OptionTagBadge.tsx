import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/core/Badge';
import type { TimelineOption } from '@/domain/timeline/types';
import { tagStyles } from '@/theme/icons';

/** Shows "Rain", "AI" or "Rain · AI". Renders nothing for an untagged option that a member added. */
export function OptionTagBadge({ option }: { option: TimelineOption }): ReactElement | null {
  const { t } = useTranslation('branches');
  const { tag, source } = option.option;
  const label = compact([tag && t(`tags.${tag}`), source !== 'manual' && t('aiSource')]).join(' · ');
  if (label === '') return null;
  if (tag === 'main') return <Badge label={label} />;
  return <Badge label={label} tone="primary" icon={tag ? tagStyles[tag].icon : 'creation'} />;
}
