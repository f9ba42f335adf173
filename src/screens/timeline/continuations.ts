import type { Item } from '@/api/types';
import type { TimelineDay } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';

/** An item of an earlier day that continues or ends on this one. */
export interface Continuation {
  item: Item;
  label: string;
  /** Null unless the item ends on this day. */
  endAt: string | null;
}

/** Returns the day's arrivals, followed by its stays. */
export function listContinuations({ arrivals, stays }: TimelineDay): Continuation[] {
  return [
    ...arrivals.map((item) => ({ item, label: i18n.t('timeline:item.arrival'), endAt: item.endAt })),
    ...stays.map(({ item, nightNumber, nightCount }) =>
      nightNumber === null
        ? { item, label: i18n.t('timeline:stay.checkOut'), endAt: item.endAt }
        : { item, label: i18n.t('timeline:stay.night', { nightNumber, nightCount }), endAt: null },
    ),
  ];
}
