import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import {
  addOption,
  addPricedOption,
  canAddOption,
  getNextOptionLetter,
  type OptionDetails,
} from '@/domain/branches/editOptions';
import { limits } from '@/domain/limits';
import type { BranchNode } from '@/domain/timeline/types';
import { i18n } from '@/i18n/i18n';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { useServices } from '@/services/ServicesContext';

import type { BranchProps } from './BranchBoundary';
import { OptionFormSheet } from './OptionFormSheet';

/** Returns the reason that `AddOptionButton` is disabled, if it is. */
export function getOptionLimitNote(node: BranchNode): string | undefined {
  return canAddOption(node)
    ? undefined
    : i18n.t('branches:optionLimit', { maxCount: limits.optionsPerBranch });
}

export function AddOptionButton({
  timeline,
  node,
  onAdded,
}: BranchProps & { onAdded: () => void }): ReactElement {
  const { t } = useTranslation('branches');
  const { trip } = timeline.snapshot;
  const { createId } = useServices();
  const applyEdit = useUndoableEdit(trip.id);
  const [isOpen, setIsOpen] = useState(false);

  function handleSubmit(details: OptionDetails, costMinor: number | null): void {
    const { changes } =
      costMinor === null
        ? addOption(node, details, createId)
        : addPricedOption(timeline, node, { ...details, costMinor }, createId);
    if (!applyEdit(changes, t('toasts.optionAdded'))) return;
    setIsOpen(false);
    onAdded();
  }

  return (
    <>
      <Button
        label={t('addOption')}
        icon="plus"
        variant="outlined"
        isDisabled={!canAddOption(node)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionFormSheet
          letter={getNextOptionLetter(node)}
          currency={trip.currency}
          onSubmit={handleSubmit}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
