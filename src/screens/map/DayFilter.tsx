import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import type { DayRoute } from '@/domain/map/routes';
import { getDayTitle } from '@/screens/timeline/dayLabels';
import { spacing } from '@/theme/metrics';

const SELECTED_CHIP_OFFSET = 200;

interface DayFilterProps {
  routes: DayRoute[];
  /** A date, or null for all days. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function DayFilter({ routes, value, onChange }: DayFilterProps): ReactElement {
  const { t } = useTranslation('map');
  const scrollViewRef = useRef<ScrollView>(null);

  // Late in a trip, the chip of today starts outside the screen.
  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, layout.x - SELECTED_CHIP_OFFSET), animated: false });
  }

  return (
    <ChipRow
      isScrollable
      scrollViewRef={scrollViewRef}
      role="radiogroup"
      aria-label={t('dayFilter')}
      style={styles.row}
    >
      <Chip role="radio" label={t('allDays')} isSelected={value === null} onPress={() => onChange(null)} />
      {routes.map(({ day }) => (
        <Chip
          key={day.date}
          role="radio"
          label={getDayTitle(day)}
          isSelected={value === day.date}
          onPress={() => onChange(day.date)}
          onLayout={value === day.date ? scrollToChip : undefined}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.xs } });
