import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { DAY_TAB_HEIGHT, DAY_TAB_WIDTH } from './header/DayTab';
import { ESTIMATED_SUMMARY_HEIGHT } from './header/TripHero';
import { RAIL_ICON_SIZE, RailRow } from './rows/Rail';

/** Extends behind the screen's header and beyond the top edge. */
const COVER_HEIGHT = 400;
const TITLE_WIDTHS = ['62%', '80%', '48%', '70%', '56%', '74%'] as const;

export function TimelineSkeleton(): ReactElement {
  const { colors } = useTheme();
  const titleStyle = { backgroundColor: colors.borderStrong };
  return (
    <>
      <View style={[styles.lines, styles.hero]}>
        <SkeletonBlock height={COVER_HEIGHT} radius={0} style={styles.cover} />
        <SkeletonBlock width={180} height={24} style={titleStyle} />
        <SkeletonBlock width={120} height={12} style={titleStyle} />
      </View>
      <Skeleton>
        <View style={styles.dayStrip}>
          {range(5).map((index) => (
            <SkeletonBlock key={index} width={DAY_TAB_WIDTH} height={DAY_TAB_HEIGHT} radius={radii.card} />
          ))}
        </View>
        <SkeletonDay />
      </Skeleton>
    </>
  );
}

/** The placeholder of a day's header and rows. */
export function SkeletonDay(): ReactElement {
  return (
    <View>
      <View style={[styles.lines, styles.dayHeader]}>
        <SkeletonBlock width={56} height={16} />
        <SkeletonBlock width={128} height={10} />
      </View>
      {TITLE_WIDTHS.map((titleWidth) => (
        <RailRow
          key={titleWidth}
          icon={<SkeletonBlock width={RAIL_ICON_SIZE} height={RAIL_ICON_SIZE} radius={radii.pill} />}
        >
          <Card style={styles.lines}>
            <View style={styles.topLine}>
              <SkeletonBlock width={104} height={10} />
              <SkeletonBlock width={44} height={10} />
            </View>
            <SkeletonBlock width={titleWidth} height={16} />
          </Card>
        </RailRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  hero: {
    zIndex: -1,
    height: ESTIMATED_SUMMARY_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
  cover: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  dayStrip: { flexDirection: 'row', gap: 6, paddingTop: spacing.xxs },
  dayHeader: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  topLine: { flexDirection: 'row', justifyContent: 'space-between' },
});
