import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';

import type { TimelineDay } from '@/domain/timeline/types';
import { sizes } from '@/theme/metrics';

import type { FocusTarget } from './types';

/** A day becomes active once its top is within this distance of the list's top edge. */
const ACTIVE_DAY_THRESHOLD = 64;
const REVEAL_MARGIN = 16;
const FOCUS_DURATION_MS = 2500;

export interface DayScroll {
  /** The day at the top of the list. */
  activeDate: string;
  /** The target of a recent `scrollToTarget`, once its day is mounted. */
  focus: FocusTarget | null;
  /** False until the list has measured its first days, before which it cannot scroll to one. */
  isListLoaded: boolean;
  markListLoaded: () => void;
  scrollViewRef: AnimatedRef<ScrollView>;
  attachList: (list: FlashListRef<TimelineDay> | null) => void;
  updateActiveDate: (scrollOffset: number) => void;
  scrollToTarget: (target: FocusTarget) => Promise<void>;
  /** Scrolls `row` into the part of the list that a toast leaves visible. */
  revealRow: (row: View) => void;
}

export function useDayScroll(days: TimelineDay[], initialDate: string): DayScroll {
  const listRef = useRef<FlashListRef<TimelineDay>>(null);
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const [activeDate, setActiveDate] = useState(initialDate);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [focus, setFocus] = useState<FocusTarget | null>(null);

  useEffect(() => {
    if (!focus) return;
    const timeoutId = setTimeout(() => setFocus(null), FOCUS_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [focus]);

  const attachList = useCallback(
    (list: FlashListRef<TimelineDay> | null) => {
      listRef.current = list;
      scrollViewRef(list?.getNativeScrollRef());
    },
    [scrollViewRef],
  );

  const revealRow = useCallback((row: View) => {
    const list = listRef.current;
    const viewport = list?.getNativeScrollRef()?.getNativeScrollRef();
    if (!list || !viewport) return;
    viewport.measureInWindow((_listLeft, listTop, _listWidth, listHeight) => {
      row.measureInWindow((_rowLeft, rowTop, _rowWidth, rowHeight) => {
        const distance = rowTop - listTop;
        const overflow = distance + rowHeight - (listHeight - sizes.toastClearance);
        if (distance >= 0 && overflow <= 0) return;
        const deltaToTop = distance - REVEAL_MARGIN;
        const delta = distance < 0 ? deltaToTop : Math.min(overflow, deltaToTop);
        list.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + delta, animated: true });
      });
    });
  }, []);

  function updateActiveDate(scrollOffset: number): void {
    const list = listRef.current;
    if (!list) return;
    const thresholdY = scrollOffset - list.getFirstItemOffset() + ACTIVE_DAY_THRESHOLD;
    const day = days.find((_day, index) => {
      const layout = list.getLayout(index);
      return layout && layout.y + layout.height > thresholdY;
    });
    if (day) setActiveDate(day.date);
  }

  function isDayVisible(index: number): boolean {
    const indices = listRef.current?.computeVisibleIndices();
    return indices !== undefined && index >= indices.startIndex && index <= indices.endIndex;
  }

  async function scrollToTarget(target: FocusTarget): Promise<void> {
    const index = days.findIndex((day) => day.date === target.date);
    if (index < 0) return;
    // Cancels a pending `revealRow`, which would scroll back to the previous target.
    setFocus(null);
    if (!target.nodeId || !isDayVisible(index)) {
      setActiveDate(target.date);
      await listRef.current?.scrollToIndex({ index, animated: false });
    }
    if (target.nodeId) setFocus(target);
  }

  return {
    activeDate: days.some((day) => day.date === activeDate) ? activeDate : initialDate,
    focus,
    isListLoaded,
    markListLoaded: () => setIsListLoaded(true),
    scrollViewRef,
    attachList,
    updateActiveDate,
    scrollToTarget,
    revealRow,
  };
}
