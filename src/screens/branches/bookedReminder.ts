import { listBookedItems } from '@/domain/branches/choices';
import type { BranchNode } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';

/** Returns the reminder for leaving the chosen options of `nodes`, or undefined if none holds a booking. */
export function getBookedReminder(nodes: BranchNode[]): string | undefined {
  const bookedItems = listBookedItems(nodes);
  const [firstItem] = bookedItems;
  return firstItem && i18n.t('branches:booked', { count: bookedItems.length, title: firstItem.title });
}
