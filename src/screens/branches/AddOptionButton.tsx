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
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { useServices } from '@/services/ServicesContext';

import type { BranchProps } from './BranchBoundary';
import { OptionFormSheet } from './OptionFormSheet';

interface AddOptionButtonProps extends BranchProps {
  onAdded: (optionId: string) => void;
}

export function AddOptionButton({ timeline, node, onAdded }: AddOptionButtonProps): ReactElement {
  const { t } = useTranslation('branches');
  const { trip } = timeline.snapshot;
  const { createId } = useServices();
  const applyEdit = useUndoableEdit(trip.id);
  const [isOpen, setIsOpen] = useState(false);

  function handleSubmit(details: OptionDetails, costMinor: number | null): void {
    const { changes, optionId } =
      costMinor === null
        ? addOption(node, details, createId)
        : addPricedOption(timeline, node, { ...details, costMinor }, createId);
    if (!applyEdit(changes, t('toasts.optionAdded'))) return;
    setIsOpen(false);
    onAdded(optionId);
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
