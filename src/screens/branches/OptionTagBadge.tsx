import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Icon } from '@/components/core/Icon';
import type { TimelineOption } from '@/domain/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { tagStyles } from '@/theme/icons';

export function hasTagBadge({ option }: TimelineOption): boolean {
  return option.tag !== null || option.source !== 'manual';
}

interface OptionTagBadgeProps {
  option: TimelineOption;
  /** A short badge has either its icon and "AI", or its tag without an icon. */
  variant?: 'full' | 'short' | 'icon';
}

/** Shows "Rain", "AI" or "Rain · AI". Renders nothing for an untagged option that a member added. */
export function OptionTagBadge({ option, variant = 'full' }: OptionTagBadgeProps): ReactElement | null {
  const { t } = useTranslation('branches');
  const styles = useStyles();
  const { tag, source } = option.option;
  const label = compact([tag && t(`tags.${tag}`), source !== 'manual' && t('aiSource')]).join(' · ');
  if (!hasTagBadge(option)) return null;
  const icon = tag ? tagStyles[tag].icon : 'creation';
  if (variant === 'icon') {
    return (
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.iconBadge, tag === 'main' && styles.neutral]}
      >
        <Icon name={icon} size={14} color={tag === 'main' ? 'textMuted' : 'primary'} />
      </View>
    );
  }
  if (tag === 'main') return <Badge label={label} />;
  if (variant === 'full') return <Badge label={label} tone="primary" icon={icon} />;
  if (source === 'manual') return <Badge label={label} tone="primary" />;
  return (
    <View accessible role="img" aria-label={label}>
      <Badge label={t('aiSource')} tone="primary" icon={icon} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  iconBadge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  neutral: { backgroundColor: colors.surfaceSunken },
}));
