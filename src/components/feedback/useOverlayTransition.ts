import { useContext, useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/theme/metrics';

import { OverlayExitContext } from './OverlayHost';

/** Returns a value that runs from 0 to 1 as an overlay opens and back as it closes, then removes the overlay. */
export function useOverlayTransition(): SharedValue<number> {
  const { isClosing, finishExit } = useContext(OverlayExitContext);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(isClosing ? 0 : 1, { duration: durationsMs.normal }, (isFinished) => {
        if (isFinished && isClosing) scheduleOnRN(finishExit);
      }),
    );
  }, [progress, isClosing, finishExit]);

  return progress;
}
