import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item, Trip } from '@/api/types';
import type { BudgetLine } from '@/domain/budget/budgetLines';
import { buildUpdateChanges } from '@/domain/changes/buildChanges';
import { listAllItems } from '@/domain/timeline/nodes';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';

import { AmountSheet } from './AmountSheet';

interface LineEditor {
  editLine: (line: BudgetLine) => void;
  amountSheet: ReactNode;
}

/** Opens what edits a line: a sheet for the costs of items, the editor of a free line, or Compare. */
export function useLineEditor({ id: tripId, currency }: Trip): LineEditor {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const applyEdit = useUndoableEdit(tripId);
  const [editedItems, setEditedItems] = useState<Item[]>([]);

  function editLine(line: BudgetLine): void {
    if (line.type === 'costLine') navigation.navigate('CostLineEditor', { tripId, costLineId: line.id });
    else if (line.type === 'item') setEditedItems([line.item]);
    else if (line.missingCount === 0) navigation.navigate('Compare', { tripId, branchId: line.id });
    else setEditedItems(listAllItems(line.node).filter((item) => item.costMinor === null));
  }

  function saveCosts(amountsMinor: (number | null)[]): boolean {
    const changes = editedItems.flatMap((item, index) =>
      buildUpdateChanges('items', item, { costMinor: amountsMinor[index] }),
    );
    return applyEdit(changes, t('costs.amountSaved', { count: changes.length }));
  }

  const amountSheet = editedItems.length > 0 && (
    <AmountSheet
      title={t('costs.amountTitle')}
      hint={t('costs.amountHint')}
      currency={currency}
      fields={editedItems.map((item) => ({ label: item.title, amountMinor: item.costMinor }))}
      onSave={saveCosts}
      onClose={() => setEditedItems([])}
    />
  );
  return { editLine, amountSheet };
}
