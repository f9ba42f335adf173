import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/feedback/useToast';
import { applyChanges } from '@/domain/changes/applyChanges';
import { getMoneyFormatter } from '@/domain/money/formatMoney';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { useServices } from '@/services/ServicesContext';
import { useCurrentUser } from '@/state/auth';
import type { Review } from '@/state/reviews';

import { ChangeDetails } from './ChangeDetails';
import { describeChanges, type ChangeDescription } from './describeChanges';
import { describeReason } from './describeReason';
import { ReviewCardLayout } from './ReviewCardLayout';
import { useConfirmedDiscard } from './useConfirmedDiscard';

function useChangeDescriptions({ changes, trip, snapshot }: Review): ChangeDescription[] {
  const { languageTag } = useServices().locale;
  const userId = useCurrentUser().id;
  // One change may name an option that another change of the same edit creates.
  const creates = changes.filter((change) => change.action === 'create');
  return describeChanges(changes, {
    snapshot: snapshot && applyChanges(snapshot, creates, userId),
    formatAmount: (amountMinor) =>
      trip ? getMoneyFormatter(trip.currency, languageTag).formatAmount(amountMinor) : '',
    timeFormatter: useTimeFormatter(),
  });
}

export function ReviewCard({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation('sync');
  const confirmDiscard = useConfirmedDiscard(t('review.discardTitle'), review.discard);
  const showToast = useToast();
  const userId = useCurrentUser().id;
  const changes = useChangeDescriptions(review);
  const otherMembers = review.snapshot?.members.filter((member) => member.userId !== userId);
  const memberName = otherMembers?.find((member) => member.userId === review.updatedBy)?.displayName;
  const { badge, message, applyAction } = describeReason(review, memberName);
  const isUnsaved = badge === 'notSaved';
  const otherAuthor = badge === 'replaced' ? memberName || t('review.earlier') : undefined;

  function applyReview(): void {
    review.apply?.();
    showToast({ icon: 'check', message: t('review.applied') });
  }

  return (
    <ReviewCardLayout
      tripTitle={review.trip?.title ?? t('review.privatePhrases')}
      badgeLabel={t(`review.badges.${badge}`)}
      isUnsaved={isUnsaved}
      message={message}
      secondaryAction={
        isUnsaved
          ? { label: t('review.actions.discard'), onPress: confirmDiscard }
          : { label: t('review.actions.dismiss'), onPress: review.discard }
      }
      primaryAction={
        review.apply && {
          label: t(`review.actions.${applyAction}`),
          variant: applyAction === 'deleteAnyway' ? 'danger' : 'primary',
          onPress: applyReview,
        }
      }
    >
      {changes.map((change) => (
        <ChangeDetails key={change.key} change={change} otherAuthor={otherAuthor} />
      ))}
    </ReviewCardLayout>
  );
}
