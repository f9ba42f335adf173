import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { formatTripDay } from '@/components/fields/formatTripDay';
import { pickChanged } from '@/components/fields/pickChanged';
import { createItem, deleteItems, updateItem } from '@/domain/timeline/editItems';
import type { Timeline } from '@/domain/timeline/types';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { useServices } from '@/services/ServicesContext';

import { toItemFields, type ItemForm } from './itemForm';

interface ItemEdits {
  /** True if the item has been deleted since the form opened. `saveItem` then creates a new one. */
  isDeleted: boolean;
  /** Returns the item's ID, or null if a limit of the trip prevents the edit. */
  saveItem: (initialValues: ItemForm, values: ItemForm) => string | null;
  deleteItem: () => void;
}

/** @param openedItem the item as it was when the form opened, or null for a new one */
export function useItemEdits(
  timeline: Timeline,
  openedItem: Item | null,
  optionId: string | null,
): ItemEdits {
  const { t } = useTranslation('items');
  const { createId } = useServices();
  const { trip, items } = timeline.snapshot;
  const applyEdit = useUndoableEdit(trip.id);
  const currentItem = items.find(({ id }) => id === openedItem?.id);

  return {
    isDeleted: openedItem !== null && !currentItem,
    saveItem(initialValues, values) {
      const fields = toItemFields(values, trip.currency);
      const dayText = formatTripDay(fields.day, trip);
      if (!openedItem || !currentItem) {
        const itemId = createId();
        const changes = createItem(timeline, { ...fields, optionId }, () => itemId);
        return applyEdit(changes, t('toasts.added'), dayText) ? itemId : null;
      }
      const changedFields = pickChanged(toItemFields(initialValues, trip.currency), fields);
      const changes = updateItem(timeline, openedItem, changedFields);
      return applyEdit(changes, t('toasts.saved'), dayText) ? openedItem.id : null;
    },
    deleteItem() {
      if (!currentItem) return;
      applyEdit(deleteItems(timeline, [currentItem]), t('toasts.deleted', { title: currentItem.title }));
    },
  };
}
