import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '@/theme/metrics';

/**
 * Returns an integer that counts to `targetValue` whenever that changes.
 * It renders the caller on each frame, so call it from a leaf component.
 */
export function useCountingNumber(targetValue: number): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(targetValue);
  const latestValueRef = useRef(targetValue);

  useEffect(() => {
    const startValue = latestValueRef.current;
    if (isMotionReduced || startValue === targetValue) return;

    const startMs = performance.now();
    let frameId = requestAnimationFrame(function advanceFrame() {
      const progress = Math.min((performance.now() - startMs) / durationsMs.slow, 1);
      const easedProgress = 1 - (1 - progress) ** 3;
      latestValueRef.current = Math.round(startValue + (targetValue - startValue) * easedProgress);
      setValue(latestValueRef.current);
      if (progress < 1) frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced, targetValue]);

  return isMotionReduced ? targetValue : value;
}
