import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { Button } from '@/components/core/Button';
import { Field } from '@/components/core/Field';
import { TextField } from '@/components/core/TextField';
import { MoneyField } from '@/components/fields/MoneyField';
import type { Form } from '@/components/fields/useForm';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { OPTION_LETTERS } from '@/domain/branches/optionLetters';
import { limits } from '@/domain/limits';
import type { MoneyFormatter } from '@/domain/money/formatMoney';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { createBlankOption } from '../PricedOptionForm';
import type { DecisionForm } from './DecisionForm';

interface DecisionOptionFieldsProps {
  form: Form<DecisionForm>;
  money: MoneyFormatter;
}

export function DecisionOptionFields({ form, money }: DecisionOptionFieldsProps): ReactElement {
  const { t } = useTranslation('branches');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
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
      {OPTION_LETTERS.slice(0, options.length).map((letter, index) => {
        const isLast = index === options.length - 1;
        const priceBinding = form.bindText(`options.${index}.price`);
        return (
          <View key={letter} style={styles.row}>
            <TextField
              ref={(input) => {
                nameInputsRef.current[index] = input;
              }}
              label={t('addDecision.optionName', { letter })}
              isLabelHidden
              placeholder={t('unnamedOption', { letter })}
              autoFocus={index >= form.initialValues.options.length}
              returnKeyType={isLast ? 'done' : 'next'}
              submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
              onSubmitEditing={() => nameInputsRef.current[index + 1]?.focus()}
              style={styles.name}
              {...form.bindText(`options.${index}.name`)}
            />
            <MoneyField
              currency={money.currency}
              label={t('addDecision.optionPrice', { letter })}
              isLabelHidden
              placeholder={t('addDecision.pricePlaceholder')}
              style={priceBinding.error || hasLargeText ? styles.widePrice : styles.price}
              {...priceBinding}
            />
          </View>
        );
      })}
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

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xxs },
  name: { flexGrow: 1, flexBasis: '50%' },
  price: { width: '38%' },
  /** Takes a line of its own, so that an error or large text has room. */
  widePrice: { width: '100%' },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
}));
