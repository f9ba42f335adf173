import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Comment, TripSnapshot } from '@/api/types';
import { Avatar } from '@/components/core/Avatar';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { ActionSheet } from '@/components/feedback/ActionSheet';
import { canDeleteComment } from '@/domain/album/albumEntries';
import { buildDeleteChange } from '@/domain/changes/buildChanges';
import { UnsyncedMark } from '@/screens/sync/UnsyncedMark';
import { useCurrentUser } from '@/state/auth';
import { useEditTrip } from '@/state/edits';
import { useIsRecordUnsynced } from '@/state/syncStatus';
import { spacing } from '@/theme/metrics';

import { getAuthor } from '../albumLabels';
import { useTimestampLabel } from './useTimestampLabel';

interface CommentRowProps {
  snapshot: TripSnapshot;
  comment: Comment;
}

export function CommentRow({ snapshot: { trip, members }, comment }: CommentRowProps): ReactElement {
  const { t } = useTranslation('album');
  const editTrip = useEditTrip(trip.id);
  const user = useCurrentUser();
  const isUnsynced = useIsRecordUnsynced(trip.id, comment.id);
  const timestamp = useTimestampLabel(comment.createdAt);
  const author = getAuthor(comment, members);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View style={styles.row}>
      <Avatar {...author} size={32} />
      <View style={styles.texts}>
        <View style={styles.header}>
          <View style={styles.byline}>
            <Text variant="callout" numberOfLines={1}>
              {author.displayName}
            </Text>
            {isUnsynced ? (
              <UnsyncedMark />
            ) : (
              <Text variant="caption" color="textMuted">
                {timestamp}
              </Text>
            )}
          </View>
          {canDeleteComment(comment, trip, user.id) && (
            <IconButton
              icon="dots-horizontal"
              label={t('comments.menu', { author: author.displayName })}
              variant="plain"
              size="small"
              onPress={() => setIsMenuOpen(true)}
              style={styles.menuButton}
            />
          )}
        </View>
        <Text selectable>{comment.text}</Text>
      </View>
      {isMenuOpen && (
        <ActionSheet
          isVisible
          title={t('comments.label')}
          subtitle={`${author.displayName} · ${timestamp}`}
          actions={[
            {
              label: t('comments.delete'),
              description: t('comments.deleteDescription'),
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => editTrip([buildDeleteChange('comments', comment)]),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
  header: { flexDirection: 'row' },
  menuButton: { margin: -spacing.sm, marginLeft: 0 },
  byline: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
