import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';

import type { TimelineDay } from '@/domain/timeline/types';
import { sizes } from '@/theme/metrics';

import type { FocusTarget } from './types';
import { useScrollDirection, type ScrollDirection } from './useScrollDirection';

/** A day becomes active once its top is within this distance of the list's top edge. */
const ACTIVE_DAY_THRESHOLD = 64;
const REVEAL_MARGIN = 16;
const FOCUS_DURATION_MS = 2500;

export interface DayScroll {
  /** The day at the top of the list. */
  activeDate: string;
  /** The target of a recent `scrollToTarget`, once its day is mounted. */
  focus: FocusTarget | null;
  /** While true, only what is on screen is mounted. A background render then mounts the rest. */
  isFirstRender: boolean;
  markListLoaded: () => void;
  direction: ScrollDirection;
  scrollViewRef: AnimatedRef<ScrollView>;
  attachList: (list: FlashListRef<TimelineDay> | null) => void;
  handleScroll: (scrollOffset: number) => void;
  /** A jump to a day is postponed until the list has all days and has measured the first of them. */
  scrollToTarget: (target: FocusTarget) => void;
  /** Scrolls `row` into the part of the list that a toast leaves visible. */
  revealRow: (row: View) => void;
}

export function useDayScroll(days: TimelineDay[], initialDate: string): DayScroll {
  const listRef = useRef<FlashListRef<TimelineDay>>(null);
  const latestJumpRef = useRef<FocusTarget>(null);
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const [activeDate, setActiveDate] = useState(initialDate);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [focus, setFocus] = useState<FocusTarget | null>(null);
  const [postponedTarget, setPostponedTarget] = useState<FocusTarget | null>(null);
  // A jump does not wait for the background render, which any other update restarts.
  const isFirstRender = useDeferredValue(false, true) && postponedTarget === null;
  const canScroll = isListLoaded && !isFirstRender;
  const direction = useScrollDirection();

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

  function handleScroll(scrollOffset: number): void {
    direction.trackOffset(scrollOffset);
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
    // `computeVisibleIndices` throws before the first layout.
    if (!isListLoaded) return days[index]?.date === activeDate;
    const indices = listRef.current?.computeVisibleIndices();
    return indices !== undefined && index >= indices.startIndex && index <= indices.endIndex;
  }

  async function scrollToDay(target: FocusTarget): Promise<void> {
    const index = days.findIndex((day) => day.date === target.date);
    latestJumpRef.current = target;
    const initialTop = listRef.current?.getLayout(index)?.y;
    await listRef.current?.scrollToIndex({ index, animated: false });
    // The days above can grow during the jump, as their rows are measured.
    const hasMoved = listRef.current?.getLayout(index)?.y !== initialTop;
    if (hasMoved && latestJumpRef.current === target) {
      await listRef.current?.scrollToIndex({ index, animated: false });
    }
  }

  function jumpToTarget(target: FocusTarget): void {
    void scrollToDay(target).then(() => {
      if (target.nodeId) setFocus(target);
    });
  }

  function scrollToTarget(target: FocusTarget): void {
    const index = days.findIndex((day) => day.date === target.date);
    if (index < 0) return;
    direction.stopTracking();
    if (target.nodeId && !isFirstRender && isDayVisible(index)) return setFocus(target);

    // Cancels a pending `revealRow`, which would scroll back to the previous target.
    setFocus(null);
    setActiveDate(target.date);
    if (canScroll) jumpToTarget(target);
    else setPostponedTarget(target);
  }

  const applyPostponedTarget = useEffectEvent(() => {
    if (postponedTarget) jumpToTarget(postponedTarget);
  });
  useEffect(() => {
    if (canScroll) applyPostponedTarget();
  }, [canScroll]);

  return {
    activeDate: days.some((day) => day.date === activeDate) ? activeDate : initialDate,
    focus,
    isFirstRender,
    markListLoaded: () => setIsListLoaded(true),
    direction,
    scrollViewRef,
    attachList,
    handleScroll,
    scrollToTarget,
    revealRow,
  };
}
