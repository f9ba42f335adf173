import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { formatDate } from '@/domain/time/formatDates';
import type { TimelineDay } from '@/domain/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getDayTitle } from '../dayLabels';

export const DAY_TAB_WIDTH = 48;
export const DAY_TAB_HEIGHT = 54;
export const DAY_TAB_MAX_FONT_SCALE = 1.25;

interface DayTabProps {
  day: TimelineDay;
  isActive: boolean;
  isToday: boolean;
  onPress: (date: string) => void;
}

export const DayTab = memo(function DayTab({ day, isActive, isToday, onPress }: DayTabProps): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const isOutside = day.dayNumber === null;
  const labelParts = [
    isOutside ? t('outsideDates.title') : getDayTitle(day),
    formatDate(day.date, 'long'),
    day.undecidedCount > 0 && t('toDecide', { count: day.undecidedCount }),
  ];

  return (
    <Touchable
      role="tab"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isActive}
      onPress={() => onPress(day.date)}
      style={[styles.tab, isOutside && styles.outside, isActive && styles.active]}
    >
      <Text
        variant="caption"
        weight={isToday ? 'bold' : 'medium'}
        color={isActive ? 'onPrimary' : 'textMuted'}
        maxFontSizeMultiplier={DAY_TAB_MAX_FONT_SCALE}
      >
        {isToday ? t('day.today') : formatDate(day.date, 'weekday')}
      </Text>
      <Text
        variant="heading"
        weight="bold"
        color={isActive ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={DAY_TAB_MAX_FONT_SCALE}
      >
        {formatDate(day.date, 'dayOfMonth')}
      </Text>
      {day.undecidedCount > 0 && <View style={styles.undecidedDot} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, radii }) => ({
  tab: {
    width: DAY_TAB_WIDTH,
    height: DAY_TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.surface,
  },
  outside: { backgroundColor: colors.warningTint },
  active: { backgroundColor: colors.primary },
  undecidedDot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
