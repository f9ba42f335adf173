import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OptionTag } from '@/api/types';
import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { Field } from '@/components/core/Field';
import { TextField } from '@/components/core/TextField';
import { Sheet } from '@/components/feedback/Sheet';
import { MoneyField } from '@/components/fields/MoneyField';
import { useForm } from '@/components/fields/useForm';
import { useGuardedClose } from '@/components/fields/useUnsavedChangesGuard';
import { IsText, readAmountMinor } from '@/components/fields/validators';
import { WrappingTextField } from '@/components/fields/WrappingTextField';
import type { OptionDetails } from '@/domain/branches/editOptions';
import { limits } from '@/domain/limits';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { tagStyles } from '@/theme/icons';

import { createBlankOption, PricedOptionForm } from './PricedOptionForm';
import { SubmitButton } from './SubmitButton';

const TAGS: OptionTag[] = ['main', 'rain', 'backup', 'slower', 'cheaper', 'quiet'];

class OptionForm extends PricedOptionForm {
  tag: OptionTag | null = null;

  @IsText(limits.notesLength)
  notes = '';
}

interface OptionFormSheetProps {
  /** The option's name if the user leaves that field blank. */
  letter: string;
  currency: string;
  /** Undefined for a new option. Only a new option has a price field. */
  details?: OptionDetails;
  onSubmit: (details: OptionDetails, costMinor: number | null) => void;
  onClose: () => void;
}

export function OptionFormSheet({
  letter,
  currency,
  details,
  onSubmit,
  onClose,
}: OptionFormSheetProps): ReactElement {
  const { t } = useTranslation(['branches', 'common']);
  const money = useMoneyFormatter(currency);
  const form = useForm({
    formClass: OptionForm,
    initialValues: {
      ...createBlankOption(money),
      name: details && details.name !== letter ? details.name : '',
      tag: details?.tag ?? null,
      notes: details?.notes ?? '',
    },
    onSubmit: ({ name, tag, notes, price, ...moneyForm }) =>
      onSubmit({ name: name || letter, tag, notes }, readAmountMinor(price, moneyForm, currency)),
  });
  const requestClose = useGuardedClose(form.dirty, onClose);

  return (
    <Sheet
      isVisible
      title={t(details ? 'optionSheet.editTitle' : 'addOption')}
      footer={<SubmitButton form={form} label={t(details ? 'common:save' : 'common:add')} />}
      onClose={requestClose}
    >
      <WrappingTextField
        label={t('form.name')}
        // A price creates an item, which needs a title.
        placeholder={form.values.price.trim() === '' ? t('unnamedOption', { letter }) : t('form.name')}
        {...form.bindText('name')}
      />
      {!details && (
        <MoneyField
          currency={currency}
          label={t('form.price')}
          hint={t('optionSheet.priceHint')}
          {...form.bindText('price')}
        />
      )}
      <Field label={t('optionSheet.tag')} hint={t('optionSheet.tagHint')}>
        <ChipRow role="group" aria-label={t('optionSheet.tag')}>
          {TAGS.map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              label={t(`tags.${tag}`)}
              icon={tagStyles[tag].icon}
              isSelected={tag === form.values.tag}
              onPress={() => void form.setFieldValue('tag', tag === form.values.tag ? null : tag)}
            />
          ))}
        </ChipRow>
      </Field>
      <TextField
        multiline
        label={t('optionSheet.notes')}
        placeholder={t('optionSheet.notesPlaceholder')}
        {...form.bindText('notes')}
      />
    </Sheet>
  );
}
