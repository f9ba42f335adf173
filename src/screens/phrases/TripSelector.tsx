import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Chip } from '@/components/core/Chip';
import { RadioRow } from '@/components/core/RadioRow';
import { Sheet } from '@/components/feedback/Sheet';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface TripSelectorProps {
  trips: Trip[];
  /** Null selects only the private phrases. */
  tripId: string | null;
  onChange: (tripId: string | null) => void;
}

export function TripSelector({ trips, tripId, onChange }: TripSelectorProps): ReactElement {
  const { t } = useTranslation('phrases');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selection = trips.find(({ id }) => id === tripId)?.title ?? t('selector.private');
  const choices = [
    ...trips.map(({ id, title, destination }) => ({ id, title, subtitle: destination })),
    { id: null, title: t('selector.private'), subtitle: t('selector.privateHint') },
  ];

  function selectTrip(selectedTripId: string | null): void {
    setIsOpen(false);
    onChange(selectedTripId);
  }

  return (
    <View style={styles.selector}>
      <Chip
        label={selection}
        aria-label={t('selector.label', { selection })}
        icon={tripId ? 'bag-suitcase-outline' : 'lock-outline'}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('selector.title')} onClose={() => setIsOpen(false)}>
        <View role="radiogroup">
          {choices.map(({ id, ...texts }) => (
            <RadioRow
              key={id}
              isPadded={false}
              isSelected={id === tripId}
              onPress={() => selectTrip(id)}
              {...texts}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  selector: { alignItems: 'center', paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
}));
