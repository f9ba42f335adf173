import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { useIsOnline } from '@/state/connectivity';
import { spacing } from '@/theme/metrics';

export function NewTripButton(): ReactElement {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  return <Button label={t('newTrip')} icon="plus" onPress={() => navigation.navigate('TripEditor')} />;
}

export function DraftWithAiButton(): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Button
      label={t(isOnline ? 'draftWithAi' : 'common:offline')}
      aria-label={t(isOnline ? 'draftWithAi' : 'draftWithAiOffline')}
      icon="creation"
      variant="tinted"
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('AiDraft')}
    />
  );
}

export function CreateTripButtonRow(): ReactElement {
  // At equal widths the longer label would wrap on a narrow screen.
  const columnStyle = useIsNarrowScreen() ? styles.fittedColumn : styles.equalColumn;
  return (
    <View style={styles.row}>
      <View style={columnStyle}>
        <DraftWithAiButton />
      </View>
      <View style={columnStyle}>
        <NewTripButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  equalColumn: { flex: 1 },
  fittedColumn: { flexGrow: 1 },
});
