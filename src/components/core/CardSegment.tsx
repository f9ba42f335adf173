import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { Divider } from './Divider';

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getSegmentPosition(index: number, segmentCount: number): SegmentPosition {
  return { isFirst: index === 0, isLast: index === segmentCount - 1 };
}

/** One row of a virtualized list. Consecutive segments look like one `ListCard`. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: SegmentPosition & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  segment: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  // `shadows.card` would also darken the segment above.
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: shadows.cardBottom,
  },
}));
