import { useState } from 'react';

/** A press event can arrive shortly after the gesture that shared its touch has ended. */
const RELEASE_DELAY_MS = 50;

interface GestureGuard {
  /** The value for `IsGestureActiveContext`. */
  isGestureActive: () => boolean;
  beginGesture: () => void;
  endGesture: () => void;
}

function createGestureGuard(): GestureGuard {
  let isActive = false;
  return {
    isGestureActive: () => isActive,
    beginGesture: () => {
      isActive = true;
    },
    endGesture: () => {
      setTimeout(() => (isActive = false), RELEASE_DELAY_MS);
    },
  };
}

export function useGestureGuard(): GestureGuard {
  const [guard] = useState(createGestureGuard);
  return guard;
}
