import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/feedback/Sheet';
import { Columns } from '@/components/layout/Columns';
import type { RecordChange } from '@/domain/changes/types';
import { getNodeTitle } from '@/domain/timeline/nodes';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { PendingMove } from '../useMoveNode';

interface TimeConflictSheetProps {
  move: PendingMove;
  onClose: () => void;
}

export function TimeConflictSheet({ move, onClose }: TimeConflictSheetProps): ReactElement {
  const { t } = useTranslation(['timeline', 'common']);
  const { formatItemTimes } = useTimeFormatter();
  const styles = useStyles();
  const { currentTimes, suggestion, removeTimeChanges } = move.conflict;

  function completeMove(changes: RecordChange[]): void {
    move.applyChanges(changes);
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={t('timeConflict.title')}
      subtitle={getNodeTitle(move.node)}
      onClose={onClose}
      footer={
        <>
          {suggestion && (
            <Button label={t('timeConflict.changeTime')} onPress={() => completeMove(suggestion.changes)} />
          )}
          <Columns>
            <Button variant="outlined" label={t('common:cancel')} onPress={onClose} />
            <Button
              variant="outlined"
              label={t('timeConflict.removeTime')}
              onPress={() => completeMove(removeTimeChanges)}
            />
          </Columns>
        </>
      }
    >
      <View style={styles.times}>
        <View accessible style={styles.timeTile}>
          <Text variant="footnote" color="textMuted">
            {t('timeConflict.currentTime')}
          </Text>
          <Text weight="semibold" isTabular>
            {formatItemTimes(currentTimes)}
          </Text>
        </View>
        {suggestion && (
          <View accessible style={[styles.timeTile, styles.suggestedTile]}>
            <Text variant="footnote" color="textMuted">
              {t('timeConflict.suggestedTime')}
            </Text>
            <Text weight="semibold" color="primary" isTabular>
              {formatItemTimes(suggestion.times)}
            </Text>
          </View>
        )}
      </View>
      {!suggestion && <Banner tone="warning" message={t('timeConflict.noSuggestion')} />}
      {move.node.type === 'branch' && (
        <Text variant="footnote" color="textMuted">
          {t('timeConflict.branchNote')}
        </Text>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  times: { gap: spacing.sm },
  timeTile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSunken,
  },
  suggestedTile: { backgroundColor: colors.primaryTint },
}));
