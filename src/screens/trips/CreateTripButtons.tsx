import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { useIsOnline } from '@/state/connectivity';
import { spacing } from '@/theme/metrics';

export function NewTripButton(): ReactElement {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  return (
    <Button
      label={t('newTrip')}
      icon="plus"
      onPress={() => navigation.navigate('TripEditor')}
      style={styles.button}
    />
  );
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
      style={styles.button}
    />
  );
}

/** The buttons take widths that suit their labels, so that neither wraps on a narrow screen. */
export function CreateTripButtonRow(): ReactElement {
  return (
    <View style={styles.row}>
      <DraftWithAiButton />
      <NewTripButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
