import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/feedback/useToast';
import { buildMapsUrl, type NamedPlace } from '@/domain/map/mapsUrl';
import { useServices } from '@/services/ServicesContext';

/** The returned function shows a place in the phone's maps app, or a toast if there is none. */
export function useOpenInMaps(): (place: NamedPlace) => void {
  const { t } = useTranslation('map');
  const { links, platform } = useServices();
  const showToast = useToast();

  return function openInMaps(place) {
    links
      .openExternalUrl(buildMapsUrl(place, platform))
      .catch(() => showToast({ icon: 'alert-circle-outline', message: t('stop.noMapsApp') }));
  };
}
