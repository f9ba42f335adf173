import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { Field } from '@/components/core/Field';
import { OptionLetter } from '@/components/core/OptionLetter';
import { MoneyField } from '@/components/fields/MoneyField';
import type { Form } from '@/components/fields/useForm';
import { WrappingTextField } from '@/components/fields/WrappingTextField';
import { FieldPair } from '@/components/layout/FieldPair';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { DecisionForm } from './DecisionForm';

const LETTER_COLUMN_WIDTH = 32;

interface DecisionOptionRowProps {
  form: Form<DecisionForm>;
  index: number;
  letter: string;
  currency: string;
  /** An error of the whole list, shown on this row's name. */
  listError?: string;
  nameInputRef: Ref<TextInput>;
  onSubmitName: () => void;
}

/** The name and price of one option, with one line below them for the error of either. */
export function DecisionOptionRow({
  form,
  index,
  letter,
  currency,
  listError,
  nameInputRef,
  onSubmitName,
}: DecisionOptionRowProps): ReactElement {
  const { t } = useTranslation('branches');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isStacked = useIsNarrowScreen() || hasLargeText;
  const nameBinding = form.bindText(`options.${index}.name`);
  const priceBinding = form.bindText(`options.${index}.price`);
  const nameError = nameBinding.error ?? listError;
  const isLast = index === form.values.options.length - 1;
  const isAddedByUser = index >= form.initialValues.options.length;

  return (
    <Field
      error={nameError ?? priceBinding.error}
      errorStyle={nameError || isStacked ? styles.leadingError : styles.trailingError}
      style={isStacked ? styles.stackedRow : styles.row}
    >
      <FieldPair isStacked={isStacked}>
        <View style={styles.letteredName}>
          <View style={styles.letter}>
            <OptionLetter letter={letter} />
          </View>
          <WrappingTextField
            ref={nameInputRef}
            label={t('addDecision.optionName', { letter })}
            isLabelHidden
            isErrorHidden
            placeholder={t('form.name')}
            autoFocus={isAddedByUser}
            enterKeyHint={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={onSubmitName}
            style={styles.name}
            {...nameBinding}
            error={nameError}
          />
        </View>
        <MoneyField
          currency={currency}
          label={t('addDecision.optionPrice', { letter })}
          isLabelHidden
          isErrorHidden
          placeholder={t('form.price')}
          style={isStacked && styles.stackedPrice}
          {...priceBinding}
        />
      </FieldPair>
    </Field>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { marginBottom: spacing.xxs },
  stackedRow: { marginBottom: 10 },
  letteredName: { flexDirection: 'row', alignItems: 'flex-start' },
  letter: { width: LETTER_COLUMN_WIDTH, height: sizes.control, justifyContent: 'center' },
  name: { flex: 1 },
  leadingError: { marginLeft: LETTER_COLUMN_WIDTH },
  stackedPrice: { marginTop: -spacing.sm, marginLeft: LETTER_COLUMN_WIDTH },
  trailingError: { justifyContent: 'flex-end' },
}));
