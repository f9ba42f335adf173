import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlternativeType } from '@/api/ai';
import { Icon } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { tagStyles } from '@/theme/icons';

const ALTERNATIVE_TYPES: AlternativeType[] = ['rain', 'slower', 'cheaper', 'quiet'];

interface TypeTilesProps {
  value: AlternativeType;
  onChange: (type: AlternativeType) => void;
}

export function TypeTiles({ value, onChange }: TypeTilesProps): ReactElement {
  const { t } = useTranslation('ai');
  const styles = useStyles();
  // Compact tiles keep the targets below them in view on a small phone.
  const isCompact = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();

  return (
    <View role="radiogroup" aria-label={t('alternatives.type')} style={styles.grid}>
      {ALTERNATIVE_TYPES.map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-label={t(`types.${type}.name`)}
          accessibilityHint={t(`types.${type}.description`)}
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[
            styles.tile,
            isCompact && styles.compactTile,
            hasLargeText && styles.fullWidthTile,
            type === value && styles.selected,
          ]}
        >
          <View style={!isCompact && styles.icons}>
            <IconTile {...tagStyles[type]} size={isCompact ? 28 : 40} />
            {type === value && !isCompact && <Icon name="check-circle" size={22} color="primary" />}
          </View>
          <Text variant={isCompact ? 'callout' : 'subheading'} style={styles.name}>
            {t(`types.${type}.name`)}
          </Text>
          {!isCompact && (
            <Text variant="caption" color="textMuted">
              {t(`types.${type}.description`)}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  compactTile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  fullWidthTile: { flexBasis: '100%' },
  name: { flexShrink: 1 },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
}));
