import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlternativeType } from '@/api/ai';
import { Icon } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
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
          style={[styles.tile, type === value && styles.selected]}
        >
          <View style={styles.icons}>
            <IconTile {...tagStyles[type]} size={40} />
            {type === value && <Icon name="check-circle" size={22} color="primary" />}
          </View>
          <Text variant="subheading">{t(`types.${type}.name`)}</Text>
          <Text variant="caption" color="textMuted">
            {t(`types.${type}.description`)}
          </Text>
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
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
}));
