import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/core/Button';
import type { BranchOption } from '@/domain/timeline/nodes';

import { getOptionName } from './optionNames';
import { useChooseOption } from './useChooseOption';

/** "Choose", or "Decide later" on the chosen option. */
export function ChooseButton({ node, option, size }: BranchOption & Pick<ButtonProps, 'size'>): ReactElement {
  const { t } = useTranslation('timeline');
  const { chooseOption, decideLater } = useChooseOption(node.branch.tripId);
  if (node.chosenOption?.id === option.id) {
    return (
      <Button
        size={size}
        variant="tinted"
        label={t('option.decideLater')}
        onPress={() => decideLater(node)}
      />
    );
  }
  return (
    <Button
      size={size}
      variant={option.items.length === 0 ? 'outlined' : 'primary'}
      label={t('option.choose')}
      aria-label={t('option.chooseLabel', { name: getOptionName(option) })}
      onPress={() => chooseOption({ node, option })}
    />
  );
}
