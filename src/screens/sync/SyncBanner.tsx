import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useAnnouncement } from '@/hooks/useScreenReader';
import { useIsOnline } from '@/state/connectivity';
import { useReviewCount } from '@/state/reviews';
import { useIsRetrying, usePendingCount } from '@/state/syncStatus';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** The bars do not scroll, so they grow no more than a screen's header. */
const MAX_LABEL_SCALE = 1.4;

/** Shows the connection, the pending count and the link to "Changes to review". Empty while all is synced. */
export function SyncBanner(): ReactElement {
  return (
    <>
      <ConnectionStatus />
      <ReviewLink />
    </>
  );
}

function ConnectionStatus(): ReactElement | null {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isRetrying = useIsRetrying();
  const count = usePendingCount();
  // Screens in the background have a banner too.
  useAnnouncement(useIsFocused() && !isOnline ? t('banner.offline') : undefined);
  if (isOnline && (!isRetrying || count === 0)) return null;

  const offlineLabel = count > 0 ? t('banner.offlineWaiting', { count }) : t('banner.offline');
  return (
    <View accessible role="status" style={[styles.bar, styles.status]}>
      <Icon name={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'} size={16} color="onInverse" />
      <Text
        variant="footnote"
        weight="semibold"
        color="onInverse"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {isOnline ? t('banner.retrying', { count }) : offlineLabel}
      </Text>
    </View>
  );
}

function ReviewLink(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const styles = useStyles();
  const count = useReviewCount();
  if (count === 0) return null;

  const label = t('banner.review', { count });
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('ReviewChanges')}
      style={[styles.bar, styles.link]}
    >
      <Icon name="alert-circle-outline" size={18} color="warning" />
      <Text
        variant="footnote"
        weight="semibold"
        color="warning"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <Icon name="chevron-right" size={18} color="warning" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
  },
  status: { backgroundColor: colors.inverseSurface },
  link: { minHeight: sizes.touchTarget, backgroundColor: colors.warningTint },
  label: { flexShrink: 1 },
}));
