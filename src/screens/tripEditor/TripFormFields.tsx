import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/core/Stepper';
import { CurrencyField } from '@/components/fields/CurrencyField';
import { DateRangeField } from '@/components/fields/DateRangeField';
import { MoneyField } from '@/components/fields/MoneyField';
import { TimeZoneField } from '@/components/fields/TimeZoneField';
import type { Form } from '@/components/fields/useForm';
import { WrappingTextField } from '@/components/fields/WrappingTextField';
import { FieldPair } from '@/components/layout/FieldPair';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { limits } from '@/domain/limits';
import { PlaceField } from '@/screens/places/PlaceField';

import { applyCurrency, applyDestination, type TripForm } from './tripForm';

interface TripFormFieldsProps {
  form: Form<TripForm>;
  datesHint?: string;
  /** Disables the currency field and is shown below it. */
  currencyDisabledReason?: string;
}

export function TripFormFields({
  form,
  datesHint,
  currencyDisabledReason,
}: TripFormFieldsProps): ReactElement {
  const { t } = useTranslation('trips');
  const isNarrowScreen = useIsNarrowScreen();
  const { values } = form;
  return (
    <>
      <PlaceField
        label={t('editor.destination')}
        placeholder={t('editor.destinationPlaceholder')}
        value={values.destination}
        onChange={(destination, place) => form.setValues(applyDestination(values, destination, place))}
      />
      <WrappingTextField
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        {...form.bindText('title')}
      />
      <DateRangeField label={t('editor.dates')} hint={datesHint} {...form.bindValue('dates')} />
      <FieldPair isStacked={isNarrowScreen}>
        <MoneyField
          label={t('editor.budget')}
          currency={values.currency}
          placeholder={t('editor.optional')}
          {...form.bindText('budget')}
        />
        <CurrencyField
          label={t('editor.currency')}
          value={values.currency}
          hint={currencyDisabledReason}
          isDisabled={currencyDisabledReason !== undefined}
          onChange={(currency) => form.setValues(applyCurrency(values, currency))}
        />
      </FieldPair>
      <FieldPair isStacked={isNarrowScreen}>
        <TimeZoneField
          label={t('editor.timeZone')}
          date={values.dates?.startDate}
          {...form.bindValue('timeZone')}
        />
        <Stepper
          label={t('editor.partySize')}
          min={1}
          max={limits.partySize}
          {...form.bindValue('partySize')}
        />
      </FieldPair>
    </>
  );
}
