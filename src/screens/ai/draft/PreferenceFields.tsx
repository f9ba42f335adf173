import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { Field } from '@/components/core/Field';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { Stepper } from '@/components/core/Stepper';
import { TextField } from '@/components/core/TextField';
import { CurrencyField } from '@/components/fields/CurrencyField';
import { MoneyField } from '@/components/fields/MoneyField';
import { TimeZoneField } from '@/components/fields/TimeZoneField';
import type { Form } from '@/components/fields/useForm';
import { Columns } from '@/components/layout/Columns';
import { limits } from '@/domain/limits';

import type { DraftForm } from './draftForm';
import { INTERESTS, PACES } from './presets';

export function PreferenceFields({ form }: { form: Form<DraftForm> }): ReactElement {
  const { t } = useTranslation(['ai', 'trips']);
  const { interests, pace, currency, dates } = form.values;

  return (
    <>
      <Field hint={t('form.dailyBudgetHint')}>
        <Columns>
          <Stepper
            label={t('trips:editor.partySize')}
            min={1}
            max={limits.partySize}
            {...form.bindValue('partySize')}
          />
          <MoneyField
            label={t('form.dailyBudget')}
            currency={currency}
            placeholder={t('trips:editor.optional')}
            {...form.bindText('dailyBudget')}
          />
        </Columns>
      </Field>
      <Field label={t('form.interests')}>
        <ChipRow>
          {INTERESTS.map(({ name, icon }) => (
            <Chip
              key={name}
              role="checkbox"
              label={t(`interests.${name}`)}
              icon={icon}
              isSelected={interests.includes(name)}
              onPress={() => form.setFieldValue('interests', xor(interests, [name]))}
            />
          ))}
        </ChipRow>
      </Field>
      <Field label={t('form.pace')} hint={t(`paceHints.${pace}`)}>
        <SegmentedControl
          label={t('form.pace')}
          segments={PACES.map((value) => ({ value, label: t(`paces.${value}`) }))}
          {...form.bindValue('pace')}
        />
      </Field>
      <TextField
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
        multiline
        {...form.bindText('notes')}
      />
      <CurrencyField label={t('trips:editor.currency')} {...form.bindValue('currency')} />
      <TimeZoneField label={t('form.timeZone')} date={dates?.startDate} {...form.bindValue('timeZone')} />
    </>
  );
}
