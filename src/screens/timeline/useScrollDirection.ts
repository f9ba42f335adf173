import { useRef, useState } from 'react';

const DIRECTION_THRESHOLD = 12;

export interface ScrollDirection {
  /** True if the user last scrolled towards the end of the list. */
  isScrollingDown: boolean;
  /** Call it on a touch: the offsets that follow come from the user. */
  startTracking: () => void;
  /** Call it before a programmatic scroll. It also resets `isScrollingDown`. */
  stopTracking: () => void;
  trackOffset: (offset: number) => void;
}

export function useScrollDirection(): ScrollDirection {
  const [isScrollingDown, setIsScrollingDown] = useState(false);
  const isTrackingRef = useRef(false);
  const previousOffsetRef = useRef(0);

  return {
    isScrollingDown,
    startTracking() {
      isTrackingRef.current = true;
    },
    stopTracking() {
      isTrackingRef.current = false;
      setIsScrollingDown(false);
    },
    trackOffset(offset) {
      const distance = offset - previousOffsetRef.current;
      if (offset > 0 && Math.abs(distance) < DIRECTION_THRESHOLD) return;
      previousOffsetRef.current = offset;
      // On iOS, `offset` is negative and increasing while the list returns from an overscroll.
      if (isTrackingRef.current) setIsScrollingDown(distance > 0 && offset > 0);
    },
  };
}
