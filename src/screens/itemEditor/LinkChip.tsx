import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/core/Chip';
import { IconButton } from '@/components/core/IconButton';
import { formatLink, getLinkHost } from '@/domain/links/links';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface LinkChipProps {
  url: string;
  /** The item's other links. The chip shows the path of `url` only if one of them has the same host. */
  otherUrls: string[];
  onRemove: () => void;
}

export function LinkChip({ url, otherUrls, onRemove }: LinkChipProps): ReactElement {
  const { t } = useTranslation('items');
  const styles = useStyles();
  const openWebPage = useOpenWebPage();
  const host = getLinkHost(url);
  const hostAndPath = formatLink(url);
  return (
    <View style={styles.chip}>
      <Chip
        role="link"
        icon="link-variant"
        label={otherUrls.map(getLinkHost).includes(host) ? hostAndPath : host}
        aria-label={hostAndPath}
        onPress={() => openWebPage(url)}
        style={styles.link}
      />
      <IconButton
        icon="close"
        label={t('links.remove', { link: hostAndPath })}
        variant="plain"
        size="small"
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
  },
  link: { flexShrink: 1, paddingRight: 0, borderWidth: 0, backgroundColor: 'transparent' },
}));
