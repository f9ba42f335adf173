import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { TimelineDay } from '@/domain/timeline/types';

import { getDayTitle } from '../dayLabels';
import { EmptyDayBox } from './EmptyDayBox';
import { RailRow } from './Rail';

interface AddRowProps {
  day: TimelineDay;
  isDisabled: boolean;
  onPress: () => void;
}

/** The end of a day's rail. */
export function AddRow({ day, isDisabled, onPress }: AddRowProps): ReactElement {
  const { t } = useTranslation('timeline');
  const label = t('add.title', { day: getDayTitle(day) });
  const labelText = (
    <Text variant="label" color="primary">
      {label}
    </Text>
  );

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={isDisabled && styles.disabled}
    >
      <RailRow isSlim icon={<Icon name="plus-circle-outline" size={24} color="primary" />}>
        {day.nodes.length === 0 ? (
          <EmptyDayBox message={t('day.empty')}>{labelText}</EmptyDayBox>
        ) : (
          <View style={styles.content}>{labelText}</View>
        )}
      </RailRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', minHeight: 36 },
  disabled: { opacity: 0.35 },
});
