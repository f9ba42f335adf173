import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AlbumEntry, TripSnapshot } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { Banner } from '@/components/feedback/Banner';
import { listEntryComments } from '@/domain/album/albumEntries';
import { useComments } from '@/state/recordLists';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import { formatEntryDay, getAuthor } from './albumLabels';
import { AuthorByline } from './AuthorByline';
import { useEntryStatus } from './useEntryStatus';

interface ViewerCaptionProps {
  snapshot: TripSnapshot;
  entry: AlbumEntry;
  onCommentsPress: () => void;
  onReviewPress: () => void;
}

export function ViewerCaption({
  snapshot,
  entry,
  onCommentsPress,
  onReviewPress,
}: ViewerCaptionProps): ReactElement {
  const { t } = useTranslation('album');
  const styles = useStyles();
  const status = useEntryStatus(entry, snapshot.trip);
  const { records: comments = [] } = useComments(entry.tripId);
  const count = listEntryComments(comments, entry.id).length;
  const commentsLabel = count > 0 ? t('comments.count', { count }) : t('comments.placeholder');

  return (
    <ViewerPanel>
      {status?.hasFailed && (
        <Banner
          tone="danger"
          message={status.label}
          action={{ label: t('upload.review'), onPress: onReviewPress }}
        />
      )}
      {status && !status.hasFailed && (
        <Badge label={status.label} icon={status.icon} tone="onPhoto" style={styles.status} />
      )}
      {entry.text !== '' && (
        <Text variant="subheading" weight="medium" color="onImage" numberOfLines={3}>
          {entry.text}
        </Text>
      )}
      <AuthorByline
        author={getAuthor(entry, snapshot.members)}
        detail={formatEntryDay(entry.day, snapshot.trip)}
        isOnImage
        trailing={
          <Touchable aria-label={commentsLabel} onPress={onCommentsPress} style={styles.commentsButton}>
            <Icon name="comment-outline" color="onImage" />
            {count > 0 && (
              <Text variant="callout" color="onImage">
                {count}
              </Text>
            )}
          </Touchable>
        }
      />
    </ViewerPanel>
  );
}

/** Replaces the caption of a photo that another member deleted while the viewer was open. */
export function DeletedEntryCaption(): ReactElement {
  const { t } = useTranslation('album');
  return (
    <ViewerPanel>
      <Banner
        tone="neutral"
        icon="trash-can-outline"
        title={t('entry.gone.title')}
        message={t('entry.gone.message')}
        isAnnounced
      />
    </ViewerPanel>
  );
}

function ViewerPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  panel: { gap: spacing.md, padding: spacing.gutter, backgroundColor: colors.photoScrim },
  status: { alignSelf: 'flex-start' },
  commentsButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.photoControl,
  },
}));
