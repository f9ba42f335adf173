import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from '@/components/core/Button';
import { Field } from '@/components/core/Field';
import type { Form } from '@/components/fields/useForm';
import { OPTION_LETTERS } from '@/domain/branches/optionLetters';
import { limits } from '@/domain/limits';
import type { MoneyFormatter } from '@/domain/money/formatMoney';
import { spacing } from '@/theme/metrics';

import { createBlankOption } from '../PricedOptionForm';
import type { DecisionForm } from './DecisionForm';
import { DecisionOptionRow } from './DecisionOptionRow';

interface DecisionOptionFieldsProps {
  form: Form<DecisionForm>;
  money: MoneyFormatter;
}

export function DecisionOptionFields({ form, money }: DecisionOptionFieldsProps): ReactElement {
  const { t } = useTranslation('branches');
  const nameInputsRef = useRef<(TextInput | null)[]>([]);
  const { options } = form.values;
  const isFull = options.length >= limits.optionsPerBranch;
  // Formik holds either one message for the list or the errors of its rows.
  const listError =
    form.submitCount > 0 && typeof form.errors.options === 'string' ? form.errors.options : undefined;

  return (
    <Field
      label={t('addDecision.options')}
      error={listError}
      hint={isFull ? t('optionLimit', { maxCount: limits.optionsPerBranch }) : undefined}
    >
      {OPTION_LETTERS.slice(0, options.length).map((letter, index) => (
        <DecisionOptionRow
          key={letter}
          form={form}
          index={index}
          letter={letter}
          currency={money.currency}
          nameInputRef={(input) => {
            nameInputsRef.current[index] = input;
          }}
          onSubmitName={() => nameInputsRef.current[index + 1]?.focus()}
        />
      ))}
      {!isFull && (
        <Button
          label={t('addOption')}
          icon="plus"
          variant="text"
          size="small"
          onPress={() => void form.setFieldValue('options', [...options, createBlankOption(money)])}
          style={styles.addButton}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', paddingHorizontal: spacing.xs, gap: spacing.md },
});
