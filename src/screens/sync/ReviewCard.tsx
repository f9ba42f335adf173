import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/feedback/useConfirm';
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
  const confirm = useConfirm();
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

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('review.discardTitle'),
      message: t('review.discardMessage'),
      confirmLabel: t('review.actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) review.discard();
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
      primaryAction={review.apply && { label: t(`review.actions.${applyAction}`), onPress: applyReview }}
    >
      {changes.map((change) => (
        <ChangeDetails key={change.key} change={change} otherAuthor={otherAuthor} />
      ))}
    </ReviewCardLayout>
  );
}
