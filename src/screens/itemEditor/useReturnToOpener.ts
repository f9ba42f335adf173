import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';

import type { RootScreenProps } from '@/navigation/types';

/** The returned function closes the editor. If the timeline opened it, the timeline scrolls to `itemId`. */
export function useReturnToOpener(tripId: string): (itemId: string) => void {
  const navigation = useNavigation<RootScreenProps<'ItemEditor'>['navigation']>();

  return function returnToOpener(itemId) {
    const opener = navigation.getState().routes.at(-2);
    // A tab navigator has no focused route name until its first navigation.
    const isTimeline =
      opener?.name === 'Trip' && (getFocusedRouteNameFromRoute(opener) ?? 'Timeline') === 'Timeline';
    if (isTimeline) navigation.popTo('Trip', { tripId, screen: 'Timeline', params: { focus: { itemId } } });
    else navigation.goBack();
  };
}
