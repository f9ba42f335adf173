import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button } from '@/components/core/Button';
import { Field } from '@/components/core/Field';
import { sanitizeText } from '@/components/fields/sanitizeText';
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
  const firstUnnamedIndex = options.findIndex(({ name }) => sanitizeText(name) === '');

  return (
    <View>
      <Field
        label={t('addDecision.options')}
        hint={isFull ? t('optionLimit', { maxCount: limits.optionsPerBranch }) : undefined}
      >
        {OPTION_LETTERS.slice(0, options.length).map((letter, index) => (
          <DecisionOptionRow
            key={letter}
            form={form}
            index={index}
            letter={letter}
            currency={money.currency}
            listError={index === firstUnnamedIndex ? listError : undefined}
            nameInputRef={(input) => {
              nameInputsRef.current[index] = input;
            }}
            onSubmitName={() => nameInputsRef.current[index + 1]?.focus()}
          />
        ))}
      </Field>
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
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', paddingHorizontal: spacing.xs, gap: spacing.md },
});
