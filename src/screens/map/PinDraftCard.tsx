import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item, Trip } from '@/api/types';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { KindIcon } from '@/components/core/KindIcon';
import { Text } from '@/components/core/Text';
import { useBackHandler } from '@/components/feedback/useBackHandler';
import { Columns } from '@/components/layout/Columns';
import type { Coordinates } from '@/domain/places/coordinates';
import { createThemedStyles } from '@/theme/createThemedStyles';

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
  const styles = useStyles();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  useBackHandler(useIsFocused() && !isSearchOpen, onClose);

  function saveDraft(): void {
    if (position) savePin(item, position);
    onClose();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <KindIcon kind={item.kind} />
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="subheading" numberOfLines={2}>
            {t('placement.title', { name: item.placeName })}
          </Text>
          <Text variant="footnote" color="textMuted">
            {t(position ? 'placement.adjustHint' : 'placement.hint')}
          </Text>
        </View>
        <IconButton icon="close" label={t('common:cancel')} variant="plain" size="small" onPress={onClose} />
      </View>
      <Columns>
        <Button
          variant="outlined"
          size="medium"
          icon="magnify"
          label={t('placement.search')}
          onPress={() => setIsSearchOpen(true)}
        />
        <Button size="medium" label={t('placement.save')} isDisabled={!position} onPress={saveDraft} />
      </Columns>
      {isSearchOpen && (
        <PinSearchSheet trip={trip} item={item} onFind={onFind} onClose={() => setIsSearchOpen(false)} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
