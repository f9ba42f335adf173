import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { i18n } from '@/i18n/i18n';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { planStyles } from '@/theme/icons';

import type { PlanOffer } from './planOffers';

interface PlanTileProps {
  offer: PlanOffer;
  isSelected: boolean;
  onPress: () => void;
}

function getStatusText({ name, choices, matchCount }: PlanOffer): string {
  if (choices.length > 0) return i18n.t('branches:switchPlan.changes', { count: choices.length });
  if (matchCount > 0) return i18n.t('branches:switchPlan.noChanges');
  if (name === 'cheapest') return i18n.t('branches:switchPlan.noPrices');
  return i18n.t(name === 'mostVoted' ? 'branches:switchPlan.noLeader' : 'branches:switchPlan.notTagged');
}

export function PlanTile({ offer, isSelected, onPress }: PlanTileProps): ReactElement {
  const { t } = useTranslation('branches');
  const styles = useStyles();
  const title = t(`switchPlan.plans.${offer.name}`);
  const statusText = getStatusText(offer);
  const isDisabled = offer.choices.length === 0;
  const isUnavailable = offer.matchCount === 0;

  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${statusText}`}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <View style={isUnavailable && styles.unavailable}>
        <IconTile {...planStyles[offer.name]} size={32} />
      </View>
      <View style={styles.texts}>
        <Text weight="semibold" color={isUnavailable ? 'textMuted' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {statusText}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 9,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  unavailable: { opacity: 0.35 },
  texts: { flex: 1 },
}));
