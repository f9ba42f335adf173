import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { ListRow } from '@/components/core/ListRow';
import { OptionLetter } from '@/components/core/OptionLetter';
import { Sheet } from '@/components/feedback/Sheet';
import { deleteBranch, flattenBranch } from '@/domain/branches/editBranches';
import type { TimelineOption } from '@/domain/timeline/types';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';

import { getBookedReminder } from '../bookedReminder';
import type { BranchProps } from '../BranchBoundary';
import { OptionCost } from '../OptionCost';
import { getOptionName } from '../optionNames';

interface DeleteBranchSheetProps extends BranchProps {
  /** Called just before the branch is deleted. */
  onDelete: () => void;
  onClose: () => void;
}

export function DeleteBranchSheet({
  timeline,
  node,
  onDelete,
  onClose,
}: DeleteBranchSheetProps): ReactElement {
  const { t } = useTranslation('branches');
  const { trip } = timeline.snapshot;
  const applyEdit = useUndoableEdit(trip.id);
  const filledOptions = node.options.filter(({ items }) => items.length > 0);

  function keepOption(option: TimelineOption): void {
    const reminder = option === node.chosenOption ? undefined : getBookedReminder([node]);
    onClose();
    onDelete();
    applyEdit(
      flattenBranch(timeline, { node, option }),
      t('toasts.kept', { name: getOptionName(option) }),
      reminder,
    );
  }

  function deleteAll(): void {
    onClose();
    onDelete();
    applyEdit(
      deleteBranch(timeline, node),
      t('toasts.deleted', { name: node.branch.label }),
      getBookedReminder([node]),
    );
  }

  return (
    <Sheet
      isVisible
      title={t('editor.delete')}
      subtitle={filledOptions.length > 0 ? t('deleteBranch.subtitle') : undefined}
      footer={
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('deleteBranch.deleteAll')}
          onPress={deleteAll}
        />
      }
      onClose={onClose}
    >
      <View>
        {filledOptions.map((option) => {
          const title = t('deleteBranch.keep', { name: getOptionName(option) });
          return (
            <ListRow
              key={option.id}
              aria-label={title}
              title={title}
              subtitle={option.items.map((item) => item.title).join(' · ')}
              leading={<OptionLetter letter={option.letter} isChosen={option === node.chosenOption} />}
              trailing={<OptionCost option={option} currency={trip.currency} />}
              hasChevron
              isPadded={false}
              onPress={() => keepOption(option)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
