import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import type { TimelineDay } from '@/domain/timeline/types';
import { useStableCallback } from '@/hooks/useStableCallback';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { DAY_TAB_HEIGHT, DAY_TAB_MAX_FONT_SCALE, DAY_TAB_WIDTH, DayTab } from './DayTab';

const TAB_GAP = 6;
const MAX_VISIBLE_TAB_COUNT = 9;

interface DayStripProps {
  days: TimelineDay[];
  activeDate: string;
  today: string;
  /** Omits the tabs beyond the right edge of the screen. */
  isFirstRender: boolean;
  onDayPress: (date: string) => void;
  /** Without it the strip has no "Switch plan" button. */
  onSwitchPlanPress?: () => void;
}

export function DayStrip({
  days,
  activeDate,
  today,
  isFirstRender,
  onDayPress,
  onSwitchPlanPress,
}: DayStripProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const handleDayPress = useStableCallback(onDayPress);
  const activeIndex = days.findIndex((day) => day.date === activeDate);
  const listedDays = isFirstRender ? days.slice(0, activeIndex + MAX_VISIBLE_TAB_COUNT) : days;

  useEffect(() => {
    if (width === 0) return;
    const activeTabCenter = spacing.gutter + activeIndex * (DAY_TAB_WIDTH + TAB_GAP) + DAY_TAB_WIDTH / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(activeTabCenter - width / 2, 0) });
  }, [activeIndex, width]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        aria-label={t('day.strip')}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        contentContainerStyle={styles.tabs}
      >
        {listedDays.map((day) => (
          <DayTab
            key={day.date}
            day={day}
            isActive={day.date === activeDate}
            isToday={day.date === today}
            onPress={handleDayPress}
          />
        ))}
      </ScrollView>
      {onSwitchPlanPress && (
        <Touchable
          aria-label={t('tripMenu.switchPlan')}
          onPress={onSwitchPlanPress}
          style={styles.switchButton}
        >
          <LinearGradient
            colors={[`${colors.background}00`, colors.background]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.edgeFade}
          />
          <Icon name="swap-horizontal" size={22} color="primary" />
          <Text
            variant="caption"
            weight="semibold"
            color="primary"
            maxFontSizeMultiplier={DAY_TAB_MAX_FONT_SCALE}
          >
            {t('day.switch')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
  tabs: { gap: TAB_GAP, paddingHorizontal: spacing.gutter, paddingVertical: 10 },
  switchButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: DAY_TAB_HEIGHT,
    paddingLeft: spacing.sm,
    paddingRight: spacing.gutter,
  },
  edgeFade: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: 0,
    left: -spacing.gutter,
    width: spacing.gutter,
    pointerEvents: 'none',
  },
});
