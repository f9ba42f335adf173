import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { FormikContext } from 'formik';
import { useContext, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { TripMembersContext } from '@/components/core/TripMembersContext';
import { TripIdContext } from '@/navigation/TripIdContext';

import { OverlayRegistryContext } from './OverlayHost';
import { useBackHandler } from './useBackHandler';
import { useDismissActionToastOnMount } from './useToast';

let lastOverlayKey = 0;

function createOverlayKey(): number {
  lastOverlayKey += 1;
  return lastOverlayKey;
}

interface OverlayProps {
  onBack: () => void;
  children: ReactNode;
}

/**
 * A portal to `OverlayHost`, above the navigator and below toasts, which a native modal would cover.
 * It forwards the contexts that are provided below the host.
 */
export function Overlay({ onBack, children }: OverlayProps): null {
  const registry = useContext(OverlayRegistryContext);
  if (!registry) throw new Error('Overlay requires a FeedbackProvider');
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const tripId = useContext(TripIdContext);
  const members = useContext(TripMembersContext);
  const form = useContext(FormikContext);
  const [key] = useState(createOverlayKey);

  useDismissActionToastOnMount();
  useBackHandler(true, onBack);
  // An open overlay would cover the screen that a notification, a link or a toast navigates to.
  useEffect(() => navigation?.addListener('blur', () => onBack()), [navigation, onBack]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      registry.closeOverlay(key);
    };
  }, [registry, key]);

  // A layout effect updates the host in the same frame.
  useLayoutEffect(() => {
    registry.upsertOverlay(
      key,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <TripIdContext value={tripId}>
            <TripMembersContext value={members}>
              <FormikContext value={form}>{children}</FormikContext>
            </TripMembersContext>
          </TripIdContext>
        </NavigationRouteContext>
      </NavigationContext>,
    );
  });

  return null;
}
