import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { CostRange } from '@/domain/budget/costRange';
import { roundToPriceUnit } from '@/domain/money/currencies';
import { durationsMs } from '@/theme/metrics';

import { useMoneyFormatter } from './useMoneyFormatter';

/** Returns an integer that counts to `targetValue` whenever that changes. */
function useCountingNumber(targetValue: number): number {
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

/**
 * Returns the text of `range`, which counts to its new value whenever that changes.
 * It renders the caller on each frame, so call it from a leaf component.
 */
export function useCountingCost(currency: string, range: CostRange): string {
  const { formatCostRange } = useMoneyFormatter(currency);
  const minMinor = useCountingNumber(range.minMinor);
  const maxMinor = useCountingNumber(range.maxMinor);
  if (minMinor === range.minMinor && maxMinor === range.maxMinor) return formatCostRange(range);

  const isSingleAmount = range.minMinor === range.maxMinor;
  return formatCostRange({
    minMinor: roundToPriceUnit(minMinor, currency),
    maxMinor: roundToPriceUnit(isSingleAmount ? minMinor : maxMinor, currency),
  });
}
