import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item, Trip } from '@/api/types';
import { IconButton } from '@/components/core/IconButton';
import { useBackHandler } from '@/components/feedback/useBackHandler';
import type { Coordinates } from '@/domain/places/coordinates';

import { MapCard } from './MapCard';
import { PinSearchSheet } from './PinSearchSheet';
import { usePlaceActions } from './usePlaceActions';

export interface PinDraft {
  item: Item;
  /** Null until the user taps the map or finds a place. */
  position: Coordinates | null;
}

interface PinDraftCardProps {
  trip: Trip;
  draft: PinDraft;
  onFind: (position: Coordinates) => void;
  onClose: () => void;
}

export function PinDraftCard({
  trip,
  draft: { item, position },
  onFind,
  onClose,
}: PinDraftCardProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { savePin } = usePlaceActions();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  useBackHandler(useIsFocused() && !isSearchOpen, onClose);

  function saveDraft(): void {
    if (position) savePin(item, position);
    onClose();
  }

  return (
    <>
      <MapCard
        item={item}
        title={t('placement.title', { name: item.placeName })}
        details={[{ text: t(position ? 'placement.adjustHint' : 'placement.hint') }]}
        controls={
          <IconButton
            icon="close"
            label={t('common:cancel')}
            variant="tinted"
            size="small"
            onPress={onClose}
          />
        }
        secondaryAction={{
          icon: 'magnify',
          label: t('placement.search'),
          onPress: () => setIsSearchOpen(true),
        }}
        primaryAction={{ label: t('placement.save'), isDisabled: !position, onPress: saveDraft }}
      />
      {isSearchOpen && (
        <PinSearchSheet trip={trip} item={item} onFind={onFind} onClose={() => setIsSearchOpen(false)} />
      )}
    </>
  );
}
