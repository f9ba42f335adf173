import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlternativeRequest, AlternativeType } from '@/api/ai';
import { NETWORK_ERROR_CODE } from '@/api/ApiError';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/feedback/Sheet';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import {
  findDefaultTarget,
  findTargetErrorCode,
  getTargetReference,
  listAlternativeTargets,
  listFixedItems,
} from '@/domain/ai/alternativeTargets';
import { findDay } from '@/domain/timeline/nodes';
import type { Timeline } from '@/domain/timeline/types';
import { DayChip } from '@/screens/branches/DayChip';
import { useServices } from '@/services/ServicesContext';
import { useAiAvailability } from '@/state/aiStatus';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { FailureBanner } from '../FailureBanner';
import { useAiNotice } from '../useAiNotice';
import { TargetList, WHOLE_DAY_ID } from './TargetList';
import { TypeTiles } from './TypeTiles';

interface AddAlternativesSheetProps {
  timeline: Timeline;
  /** The date that the sheet starts with. */
  day: string;
  /** The target that the sheet starts with, in place of the day's largest. */
  branchId?: string;
  onClose: () => void;
}

export function AddAlternativesSheet({
  timeline,
  day,
  branchId,
  onClose,
}: AddAlternativesSheetProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const navigation = useNavigation();
  const { createId } = useServices();
  const availability = useAiAvailability();
  const { runAfterNotice, noticeSheet } = useAiNotice();
  const [date, setDate] = useState(day);
  const [type, setType] = useState<AlternativeType>('rain');
  const [preferredTargetId, setPreferredTargetId] = useState(branchId);

  const { trip } = timeline.snapshot;
  const nodes = findDay(timeline, date)?.nodes ?? [];
  const targets = listAlternativeTargets(nodes);
  const target = targets.find(({ id }) => id === preferredTargetId) ?? findDefaultTarget(targets);
  const isWholeDay = preferredTargetId === WHOLE_DAY_ID && targets.length > 1;
  const errorCode =
    availability.errorCode ?? (target && findTargetErrorCode(isWholeDay ? targets : [target], type));

  function startAlternative(): void {
    // A second tap can arrive while the sheet closes.
    if (!target || !navigation.isFocused()) return;
    const request: AlternativeRequest = {
      tripId: trip.id,
      day: date,
      type,
      target: isWholeDay ? { type: 'wholeDay' } : getTargetReference(target),
    };
    onClose();
    navigation.navigate('AiAlternative', { jobId: createId(), request });
  }

  const dayChip = <DayChip trip={trip} value={date} onChange={setDate} />;

  return (
    <>
      <Sheet
        isVisible
        title={t('alternatives.title')}
        headerAccessory={!isNarrowScreen && dayChip}
        onClose={onClose}
        footer={
          <>
            {errorCode && <FailureBanner code={errorCode} />}
            <Button
              label={errorCode === NETWORK_ERROR_CODE ? t('common:offline') : t(`types.${type}.suggest`)}
              icon="creation"
              isDisabled={!target || !!errorCode}
              onPress={() => runAfterNotice(startAlternative)}
            />
          </>
        }
      >
        <TypeTiles value={type} onChange={setType} />
        <View>
          <View style={styles.targetsHeader}>
            <Text variant="label" color="textMuted">
              {t('alternatives.insteadOf')}
            </Text>
            {isNarrowScreen && dayChip}
          </View>
          {target ? (
            <TargetList
              targets={targets}
              fixedItems={listFixedItems(nodes)}
              value={isWholeDay ? WHOLE_DAY_ID : target.id}
              onChange={setPreferredTargetId}
            />
          ) : (
            <Banner
              title={t('alternatives.noTargetTitle')}
              message={t('alternatives.noTargetMessage')}
              style={styles.noTargetBanner}
            />
          )}
        </View>
      </Sheet>
      {noticeSheet}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  targetsHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  noTargetBanner: { marginTop: spacing.sm },
}));
