import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { updateOption, type OptionDetails } from '@/domain/branches/editOptions';
import type { TimelineOption } from '@/domain/timeline/types';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';

import { OptionFormSheet } from '../OptionFormSheet';

interface EditOptionSheetProps {
  trip: Trip;
  option: TimelineOption;
  onClose: () => void;
}

export function EditOptionSheet({ trip, option, onClose }: EditOptionSheetProps): ReactElement {
  const { t } = useTranslation('branches');
  const applyEdit = useUndoableEdit(trip.id);
  const [openedOption] = useState(option.option);

  function handleSubmit(details: OptionDetails): void {
    applyEdit(updateOption(openedOption, details), t('toasts.optionSaved'));
    onClose();
  }

  return (
    <OptionFormSheet
      letter={option.letter}
      currency={trip.currency}
      details={openedOption}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
