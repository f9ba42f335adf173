import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TripSnapshot } from '@/api/types';
import { Icon } from '@/components/core/Icon';
import { ListCard } from '@/components/core/ListCard';
import { Text } from '@/components/core/Text';
import { Banner } from '@/components/feedback/Banner';
import { Skeleton, SkeletonRows } from '@/components/feedback/Skeleton';
import { Section } from '@/components/layout/Section';
import { listEntryComments } from '@/domain/album/albumEntries';
import { useComments } from '@/state/recordLists';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { CommentRow } from './CommentRow';

interface CommentListProps {
  snapshot: TripSnapshot;
  entryId: string;
}

export function CommentList({ snapshot, entryId }: CommentListProps): ReactElement {
  const { t } = useTranslation(['album', 'common']);
  const styles = useStyles();
  const { records = [], status, refresh } = useComments(snapshot.trip.id);
  const comments = listEntryComments(records, entryId);
  const count = comments.length;

  return (
    <Section title={count > 0 ? t('comments.count', { count }) : t('comments.title')}>
      {status === 'loading' && (
        <Skeleton style={styles.skeleton}>
          <SkeletonRows rowCount={2} />
        </Skeleton>
      )}
      {status === 'offline' && (
        <Banner tone="neutral" icon="cloud-off-outline" message={t('comments.offline')} />
      )}
      {status === 'error' && (
        <Banner
          tone="danger"
          message={t('comments.error')}
          action={{ label: t('common:retry'), onPress: refresh }}
        />
      )}
      {status === 'ready' && count === 0 && <EmptyComments />}
      {count > 0 && (
        <ListCard>
          {comments.map((comment) => (
            <CommentRow key={comment.id} snapshot={snapshot} comment={comment} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

function EmptyComments(): ReactElement {
  const { t } = useTranslation('album');
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <Icon name="comment-text-outline" size={28} color="outline" />
      <Text weight="semibold" align="center">
        {t('comments.emptyTitle')}
      </Text>
      <Text variant="footnote" color="textMuted" align="center">
        {t('comments.emptyMessage')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  skeleton: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'visible' },
  empty: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
  },
}));
