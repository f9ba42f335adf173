import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemKind } from '@/api/types';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { kindStyles } from '@/theme/icons';

const ITEM_KINDS: ItemKind[] = ['sight', 'meal', 'transport', 'stay', 'other'];

interface KindSelectorProps {
  value: ItemKind;
  onChange: (kind: ItemKind) => void;
}

export function KindSelector({ value, onChange }: KindSelectorProps): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  // On a narrow screen the longest label needs more than a fifth of the row.
  const hasEqualWidths = !useIsNarrowScreen();
  return (
    <View role="radiogroup" aria-label={t('kind')} style={styles.row}>
      {ITEM_KINDS.map((kind) => {
        const { icon, color } = kindStyles[kind];
        const isSelected = kind === value;
        const contentColor = isSelected ? 'onImage' : 'textMuted';
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-label={t(`common:kinds.${kind}`)}
            aria-checked={isSelected}
            onPress={() => onChange(kind)}
            style={[
              styles.tile,
              hasEqualWidths && styles.equalTile,
              hasLargeText && styles.wideTile,
              isSelected && { backgroundColor: color, borderColor: color },
            ]}
          >
            <Icon name={icon} color={contentColor} />
            <Text variant="caption" weight="semibold" color={contentColor}>
              {t(`common:kinds.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: 48,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  equalTile: { flexBasis: 0, paddingHorizontal: 0 },
  wideTile: { minWidth: '26%' },
}));
