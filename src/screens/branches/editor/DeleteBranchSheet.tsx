import { without } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { Sheet } from '@/components/feedback/Sheet';
import { deleteBranch, flattenBranch } from '@/domain/branches/editBranches';
import type { RecordChange } from '@/domain/changes/types';
import type { TimelineOption } from '@/domain/timeline/types';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { describeBookings } from '../bookedReminder';
import type { BranchProps } from '../BranchBoundary';
import { getOptionName } from '../optionNames';
import { OptionRow } from '../OptionRow';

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
  const { t } = useTranslation(['branches', 'common']);
  const { trip } = timeline.snapshot;
  const styles = useStyles();
  const applyEdit = useUndoableEdit(trip.id);
  const filledOptions = node.options.filter(({ items }) => items.length > 0);
  const hasItems = filledOptions.length > 0;

  function applyDeletion(changes: RecordChange[], message: string, deletedOptions: TimelineOption[]): void {
    onClose();
    onDelete();
    applyEdit(changes, message, describeBookings(deletedOptions.flatMap(({ items }) => items)));
  }

  function keepOption(option: TimelineOption): void {
    const message = t('toasts.kept', { name: getOptionName(option) });
    applyDeletion(flattenBranch(timeline, { node, option }), message, without(node.options, option));
  }

  function deleteAllOptions(): void {
    const message = t('toasts.deleted', { name: node.branch.label });
    applyDeletion(deleteBranch(timeline, node), message, node.options);
  }

  return (
    <Sheet
      isVisible
      title={t('editor.delete')}
      subtitle={hasItems ? t('deleteBranch.subtitle') : undefined}
      footer={
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t(hasItems ? 'deleteBranch.deleteAll' : 'common:delete')}
          onPress={deleteAllOptions}
        />
      }
      onClose={onClose}
    >
      {!hasItems && <Text color="textMuted">{t('deleteBranch.emptySubtitle')}</Text>}
      {filledOptions.map((option) => {
        const name = getOptionName(option);
        const title = t('deleteBranch.keep', { name });
        const itemTitles = option.items.map((item) => item.title).join(' · ');
        return (
          <Touchable
            key={option.id}
            aria-label={title}
            onPress={() => keepOption(option)}
            style={styles.option}
          >
            <OptionRow
              option={option}
              currency={trip.currency}
              title={title}
              subtitle={itemTitles === name ? undefined : itemTitles}
              isChosen={option === node.chosenOption}
            />
          </Touchable>
        );
      })}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  option: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
