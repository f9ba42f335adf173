import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AlbumEntry, TripSnapshot } from '@/api/types';
import { Avatar } from '@/components/core/Avatar';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { listEntryComments } from '@/domain/album/albumEntries';
import { useComments } from '@/state/recordLists';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import { formatEntryDay, getAuthor } from './albumLabels';

interface ViewerCaptionProps {
  snapshot: TripSnapshot;
  entry: AlbumEntry;
  onCommentsPress: () => void;
}

export function ViewerCaption({ snapshot, entry, onCommentsPress }: ViewerCaptionProps): ReactElement {
  const { t } = useTranslation('album');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { records: comments = [] } = useComments(entry.tripId);
  const author = getAuthor(entry, snapshot.members);
  const count = listEntryComments(comments, entry.id).length;
  const commentsLabel = count > 0 ? t('comments.count', { count }) : t('comments.placeholder');

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
      {entry.text !== '' && (
        <Text variant="subheading" weight="medium" color="onImage" numberOfLines={3}>
          {entry.text}
        </Text>
      )}
      <View style={styles.row}>
        <Avatar {...author} size={36} />
        <View style={styles.byline}>
          <Text variant="callout" color="onImage" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="footnote" color="onImage" numberOfLines={1}>
            {formatEntryDay(entry.day, snapshot.trip)}
          </Text>
        </View>
        <Touchable aria-label={commentsLabel} onPress={onCommentsPress} style={styles.commentsButton}>
          <Icon name="comment-outline" color="onImage" />
          {count > 0 && (
            <Text variant="callout" color="onImage">
              {count}
            </Text>
          )}
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  panel: { gap: spacing.md, padding: spacing.gutter, backgroundColor: colors.photoScrim },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  byline: { flex: 1 },
  commentsButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
}));
