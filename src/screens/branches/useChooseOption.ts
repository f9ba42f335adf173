import { useTranslation } from 'react-i18next';

import { playLightHaptic } from '@/components/core/haptics';
import { chooseOptions, clearChoice } from '@/domain/branches/choices';
import type { BranchOption } from '@/domain/timeline/nodes';
import type { BranchNode } from '@/domain/timeline/types';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';

import { getBookedReminder } from './bookedReminder';
import { getOptionName } from './optionNames';

interface ChoiceEdits {
  chooseOption: (choice: BranchOption) => void;
  /** Applies several choices as one edit. */
  applyChoices: (choices: BranchOption[], message: string) => void;
  decideLater: (node: BranchNode) => void;
}

/** Each edit shows a toast with Undo, and with a reminder if it leaves a booked option. */
export function useChooseOption(tripId: string): ChoiceEdits {
  const { t } = useTranslation('branches');
  const applyEdit = useUndoableEdit(tripId);

  function applyChoices(choices: BranchOption[], message: string): void {
    const changedChoices = choices.filter(({ node, option }) => node.chosenOption?.id !== option.id);
    playLightHaptic();
    applyEdit(
      chooseOptions(changedChoices),
      message,
      getBookedReminder(changedChoices.map(({ node }) => node)),
    );
  }

  return {
    applyChoices,
    chooseOption(choice) {
      applyChoices([choice], t('toasts.chosen', { name: getOptionName(choice.option) }));
    },
    decideLater(node) {
      applyEdit(
        clearChoice(node),
        t('toasts.undecided', { label: node.branch.label }),
        getBookedReminder([node]),
      );
    },
  };
}
