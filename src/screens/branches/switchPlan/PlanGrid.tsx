import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Columns } from '@/components/layout/Columns';
import type { PlanName } from '@/domain/branches/switchPlan';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { PlanOffer } from './planOffers';
import { PlanTile } from './PlanTile';

const COLUMN_COUNT = 2;

interface PlanGridProps {
  offers: PlanOffer[];
  value: PlanName | undefined;
  onChange: (name: PlanName) => void;
}

export function PlanGrid({ offers, value, onChange }: PlanGridProps): ReactElement {
  const { t } = useTranslation('branches');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('switchPlan.plan')} style={styles.grid}>
      {chunk(offers, COLUMN_COUNT).map((rowOffers, rowIndex) => (
        <Columns key={rowIndex}>
          {rowOffers.map((offer) => (
            <PlanTile
              key={offer.name}
              offer={offer}
              isSelected={offer.name === value}
              onPress={() => onChange(offer.name)}
            />
          ))}
        </Columns>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ grid: { gap: spacing.sm } }));
