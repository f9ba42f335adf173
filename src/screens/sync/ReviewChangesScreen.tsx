import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useScrollContentStyles } from '@/components/layout/ScrollContent';
import { useBottomInset } from '@/components/layout/useBottomInset';
import type { RootScreenProps } from '@/navigation/types';
import { useFailedUploads, useReviews } from '@/state/reviews';
import { spacing } from '@/theme/metrics';

import { FailedUploadCard } from './FailedUploadCard';
import { ReviewCard } from './ReviewCard';

/** Everything here is read from the phone, so the screen has no loading, error or offline state. */
export function ReviewChangesScreen({ navigation }: RootScreenProps<'ReviewChanges'>): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useScrollContentStyles();
  const paddingBottom = useBottomInset() + spacing.xl;
  const entries = [...useReviews(), ...useFailedUploads()];

  return (
    <Screen>
      <ScreenHeader
        title={t('review.title')}
        subtitle={entries.length > 0 ? t('review.subtitle') : undefined}
      />
      {entries.length === 0 ? (
        <EmptyState illustration="done" title={t('review.emptyTitle')} message={t('review.emptyMessage')}>
          <Button label={t('common:done')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <FlatList
          data={entries}
          keyExtractor={(entry) => ('photoId' in entry ? entry.photoId : entry.id)}
          renderItem={({ item }) =>
            'photoId' in item ? <FailedUploadCard upload={item} /> : <ReviewCard review={item} />
          }
          contentContainerStyle={[styles.content, { paddingBottom }]}
        />
      )}
    </Screen>
  );
}
