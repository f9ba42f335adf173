import { useMemo, useRef } from 'react';

/** A press event can arrive shortly after the gesture that shared its touch has ended. */
const RELEASE_DELAY_MS = 100;

interface GestureGuard {
  /** The value for `IsGestureActiveContext`. */
  isGestureActive: () => boolean;
  beginGesture: () => void;
  endGesture: () => void;
}

export function useGestureGuard(): GestureGuard {
  const activeUntilMsRef = useRef(0);
  return useMemo(
    () => ({
      isGestureActive: () => performance.now() < activeUntilMsRef.current,
      beginGesture: () => {
        activeUntilMsRef.current = Infinity;
      },
      endGesture: () => {
        activeUntilMsRef.current = performance.now() + RELEASE_DELAY_MS;
      },
    }),
    [],
  );
}
