import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Trip } from '@/api/types';
import { SearchField } from '@/components/core/SearchField';
import { Sheet } from '@/components/feedback/Sheet';
import type { PlaceChangeHandler, PlaceValue } from '@/components/fields/placeValue';
import { limits } from '@/domain/limits';
import { hasCoordinates } from '@/domain/places/coordinates';
import { parsePlaceText } from '@/domain/places/parsePlaceText';
import { usePlaceSearch } from '@/state/places';
import { spacing } from '@/theme/metrics';

import { PlaceSuggestions } from './PlaceSuggestions';

export interface PlaceSearchProps {
  value: PlaceValue;
  /** Results near this trip's destination rank higher. Omit it to select a destination. */
  trip?: Pick<Trip, 'destLat' | 'destLon'>;
  onChange: PlaceChangeHandler;
}

interface PlaceSearchSheetProps extends PlaceSearchProps {
  title: string;
  /** Whether only a place with coordinates can be selected, and no free text. */
  isPinRequired?: boolean;
  onClose: () => void;
}

export function PlaceSearchSheet({
  title,
  onChange,
  onClose,
  ...searchProps
}: PlaceSearchSheetProps): ReactElement {
  return (
    <Sheet isVisible isFullHeight title={title} onClose={onClose}>
      <PlaceSearch
        onChange={(value, place) => {
          onChange(value, place);
          onClose();
        }}
        {...searchProps}
      />
    </Sheet>
  );
}

function PlaceSearch({
  value,
  trip,
  isPinRequired = false,
  onChange,
}: Omit<PlaceSearchSheetProps, 'title' | 'onClose'>): ReactElement {
  const { t } = useTranslation('fields');
  const insets = useSafeAreaInsets();
  const [rawText, setRawText] = useState(value.name);

  const text = rawText.replace(/\s+/g, ' ').trim();
  const isSearchable = text.length <= limits.titleLength && parsePlaceText(text).type === 'text';
  const destination = { lat: trip?.destLat ?? null, lon: trip?.destLon ?? null };
  const search = usePlaceSearch(isSearchable ? text : '', hasCoordinates(destination) ? destination : null);

  return (
    <>
      <SearchField
        label={t('place.search')}
        value={rawText}
        onChangeText={setRawText}
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
        style={styles.search}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.suggestions, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <PlaceSuggestions
          text={text}
          value={value}
          search={search}
          isDestination={!trip}
          isPinRequired={isPinRequired}
          onChange={onChange}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  suggestions: { paddingHorizontal: spacing.gutter },
});
