import { getErrorCodeMessage } from '@/api/errorMessage';
import { i18n } from '@/i18n/i18n';
import type syncMessages from '@/i18n/locales/en/sync.json';
import { REPLACED_REASON, STALLED_REASON } from '@/state/engine/queueTypes';
import type { Review } from '@/state/reviews';

interface ReasonDescription {
  badge: keyof typeof syncMessages.review.badges;
  message: string;
  applyAction: keyof typeof syncMessages.review.actions;
}

/** @param memberName the other member whose values were replaced, if known */
export function describeReason({ reason, trip }: Review, memberName: string | undefined): ReasonDescription {
  switch (reason) {
    case REPLACED_REASON: {
      const message = memberName
        ? i18n.t('sync:review.reasons.replacedBy', { name: memberName })
        : i18n.t('sync:review.reasons.replaced');
      return { badge: 'replaced', message, applyAction: 'restore' };
    }
    case STALLED_REASON:
      return { badge: 'notSaved', message: i18n.t('sync:review.reasons.stalled'), applyAction: 'retry' };
    case 'stale_write':
      return {
        badge: 'notDeleted',
        message: i18n.t('sync:review.reasons.notDeleted'),
        applyAction: 'deleteAnyway',
      };
    case 'option_not_empty':
      return { badge: 'notDeleted', message: getErrorCodeMessage(reason), applyAction: 'deleteAnyway' };
    case 'currency_changed': {
      const message = i18n.t('sync:review.reasons.currencyChanged', { currency: trip?.currency });
      return { badge: 'notSaved', message, applyAction: 'saveWithoutAmounts' };
    }
    case 'record_not_found':
    case 'invalid_reference':
      return { badge: 'notSaved', message: getErrorCodeMessage(reason), applyAction: 'restore' };
    default:
      return { badge: 'notSaved', message: getErrorCodeMessage(reason), applyAction: 'retry' };
  }
}
