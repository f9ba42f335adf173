import type { Item } from '@/api/types';
import { listCountedItems } from '@/domain/timeline/nodes';
import type { BranchNode } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';

/** Returns the reminder to cancel the bookings among `items`, or undefined if none has a reservation code. */
export function describeBookings(items: Item[]): string | undefined {
  const bookedItems = items.filter(({ reservationCode }) => reservationCode);
  const [firstItem] = bookedItems;
  return firstItem && i18n.t('branches:booked', { count: bookedItems.length, title: firstItem.title });
}

/** Returns the reminder for leaving the chosen options of `nodes`, or undefined if none holds a booking. */
export function getBookedReminder(nodes: BranchNode[]): string | undefined {
  return describeBookings(nodes.flatMap(listCountedItems));
}
