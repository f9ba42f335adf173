import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import type { OptionSummary } from '@/domain/branches/optionSummary';

import { getOptionName } from '../optionNames';

interface OptionShortcutsProps {
  options: OptionSummary[];
  onPress: (optionIndex: number) => void;
}

export function OptionShortcuts({ options, onPress }: OptionShortcutsProps): ReactElement {
  const { t } = useTranslation('branches');
  return (
    <ChipRow isScrollable>
      {options.map((option, index) => (
        <Chip
          key={option.id}
          label={getOptionName(option)}
          aria-label={t('compare.showOption', { name: getOptionName(option) })}
          icon={option.isChosen ? 'check' : undefined}
          isAction={option.isChosen}
          onPress={() => onPress(index)}
          style={styles.chip}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: 200 } });
