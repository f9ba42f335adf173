import { useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { compareOptions } from '@/domain/branches/optionSummary';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { BranchProps } from '../BranchBoundary';
import { ComparisonTable } from './ComparisonTable';
import { OptionShortcuts } from './OptionShortcuts';
import { COLUMN_GAP, useColumnLayout } from './useColumnLayout';

/** Up to this count, one swipe reaches the last option. */
const MAX_OPTIONS_WITHOUT_SHORTCUTS = 3;

interface ComparisonPagerProps extends BranchProps {
  /** The option to scroll into view, once, when its column has been laid out. */
  focusedOptionId: string | undefined;
}

/** Scrolls the comparison table sideways, one column at a time. */
export function ComparisonPager({ timeline, node, focusedOptionId }: ComparisonPagerProps): ReactElement {
  const styles = useStyles();
  const options = useMemo(() => compareOptions(timeline, node), [timeline, node]);
  const { columnWidth, visibleColumnCount } = useColumnLayout(options.length);
  const scrollViewRef = useRef<ScrollView>(null);
  const revealedOptionIdRef = useRef<string>(undefined);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const columnStride = columnWidth + COLUMN_GAP;

  function scrollToColumn(index: number): void {
    scrollViewRef.current?.scrollTo({ x: index * columnStride });
  }

  function revealFocusedOption(): void {
    const index = options.findIndex(({ id }) => id === focusedOptionId);
    if (index === -1 || revealedOptionIdRef.current === focusedOptionId) return;
    revealedOptionIdRef.current = focusedOptionId;
    scrollToColumn(Math.max(index + 1 - visibleColumnCount, 0));
  }

  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SHORTCUTS && (
        <OptionShortcuts options={options} firstVisibleIndex={firstVisibleIndex} onPress={scrollToColumn} />
      )}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        snapToInterval={columnStride}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setFirstVisibleIndex(Math.round(nativeEvent.contentOffset.x / columnStride))
        }
        onContentSizeChange={revealFocusedOption}
      >
        <View>
          <ComparisonTable timeline={timeline} node={node} options={options} columnWidth={columnWidth} />
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
