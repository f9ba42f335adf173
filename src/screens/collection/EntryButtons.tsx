import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/core/IconButton';
import type { Source } from '@/domain/collection/types';
import { formatLink } from '@/domain/links/links';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';
import { useOpenInMaps } from '@/screens/map/useOpenInMaps';

export function OpenLinkButton({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('collection');
  const openWebPage = useOpenWebPage();

  return (
    <IconButton
      role="link"
      icon="open-in-new"
      label={t('openLink', { link: formatLink(url) })}
      variant="tinted"
      size="small"
      onPress={() => openWebPage(url)}
    />
  );
}

export function OpenInMapsButton({ name, source }: { name: string; source: Source }): ReactElement | null {
  const { t } = useTranslation('collection');
  const openInMaps = useOpenInMaps();
  if (source.type === 'option') return null;

  const { lat, lon } = source.type === 'item' ? source.item : source.albumEntry;
  return (
    <IconButton
      role="link"
      icon="navigation-variant"
      label={t('openInMaps', { name })}
      variant="tinted"
      size="small"
      onPress={() => openInMaps({ name, lat, lon })}
    />
  );
}
