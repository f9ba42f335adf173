import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import type { OptionSummary } from '@/domain/branches/optionSummary';
import { spacing } from '@/theme/metrics';

import { getOptionName } from '../optionNames';

interface OptionShortcutsProps {
  options: OptionSummary[];
  /** The row scrolls to start with the chip at this index. */
  firstVisibleIndex: number;
  onPress: (optionIndex: number) => void;
}

export function OptionShortcuts({ options, firstVisibleIndex, onPress }: OptionShortcutsProps): ReactElement {
  const { t } = useTranslation('branches');
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef<number[]>([]);

  useEffect(() => {
    const chipOffset = chipOffsetsRef.current[firstVisibleIndex];
    if (chipOffset !== undefined) scrollViewRef.current?.scrollTo({ x: chipOffset - spacing.gutter });
  }, [firstVisibleIndex]);

  return (
    <ChipRow isScrollable scrollViewRef={scrollViewRef}>
      {options.map((option, index) => (
        <Chip
          key={option.id}
          label={getOptionName(option)}
          aria-label={t('compare.showOption', { name: getOptionName(option) })}
          icon={option.isChosen ? 'check' : undefined}
          isAction={option.isChosen}
          onLayout={({ nativeEvent }) => {
            chipOffsetsRef.current[index] = nativeEvent.layout.x;
          }}
          onPress={() => onPress(index)}
          style={styles.chip}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: 168 } });
