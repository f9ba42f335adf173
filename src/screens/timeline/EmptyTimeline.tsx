import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { spacing } from '@/theme/metrics';

import type { DispatchCommand } from './types';

export function EmptyTimeline({ date, dispatch }: { date: string; dispatch: DispatchCommand }): ReactElement {
  const { t } = useTranslation('timeline');
  // Below the hero, a small phone has the height for only one row of buttons.
  const isNarrowScreen = useIsNarrowScreen();
  const buttonSize = isNarrowScreen ? 'medium' : 'large';

  return (
    <EmptyState illustration="timeline" title={t('empty.title')} message={t('empty.message')}>
      <View style={[styles.buttons, isNarrowScreen && styles.row]}>
        <Button
          size={buttonSize}
          icon="plus"
          label={t('add.item')}
          onPress={() => dispatch({ type: 'addItem', date })}
          style={styles.button}
        />
        <Button
          variant="tinted"
          size={buttonSize}
          icon="source-branch"
          label={t('add.decision')}
          onPress={() => dispatch({ type: 'openSheet', sheet: { type: 'addDecision', date } })}
          style={styles.button}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
