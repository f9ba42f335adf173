import { useEffect, useRef, useState, type RefObject } from 'react';
import type { Text } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { durationsMs } from '@/theme/metrics';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.subscribe(setIsEnabled), [screenReader]);
  return isEnabled;
}

/** Announces `message` on mount and whenever it changes, unless it is empty. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) screenReader.announceMessage(message);
  }, [screenReader, message]);
}

/** Announces `message` whenever it changes, and not on mount. */
export function useChangeAnnouncement(message: string): void {
  const { screenReader } = useServices();
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message !== previousMessageRef.current) screenReader.announceMessage(message);
    previousMessageRef.current = message;
  }, [screenReader, message]);
}

/** Returns the ref for the title of an overlay, which takes the screen reader's focus once it is in view. */
export function useInitialFocusRef(): RefObject<Text | null> {
  const { screenReader } = useServices();
  const titleRef = useRef<Text>(null);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => titleRef.current && screenReader.moveFocus(titleRef.current),
      durationsMs.slow,
    );
    return () => clearTimeout(timeoutId);
  }, [screenReader]);
  return titleRef;
}
