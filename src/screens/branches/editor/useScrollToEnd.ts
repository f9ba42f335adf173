import { useRef, type RefObject } from 'react';

interface ScrollToEnd {
  requestScroll: () => void;
  /** Pass as `onLayout` of the content that grows. */
  handleLayout: () => void;
}

/** Scrolls to content that is about to be appended, once that content has been laid out. */
export function useScrollToEnd(scrollViewRef: RefObject<{ scrollToEnd: () => void } | null>): ScrollToEnd {
  const isRequestedRef = useRef(false);
  return {
    requestScroll() {
      isRequestedRef.current = true;
    },
    handleLayout() {
      if (isRequestedRef.current) scrollViewRef.current?.scrollToEnd();
      isRequestedRef.current = false;
    },
  };
}
