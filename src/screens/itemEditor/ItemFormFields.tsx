import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/core/TextField';
import { Banner } from '@/components/feedback/Banner';
import { MoneyField } from '@/components/fields/MoneyField';
import type { Form } from '@/components/fields/useForm';
import { WrappingTextField } from '@/components/fields/WrappingTextField';
import { Columns } from '@/components/layout/Columns';
import { findOption } from '@/domain/timeline/nodes';
import type { Timeline } from '@/domain/timeline/types';
import { PlaceField } from '@/screens/places/PlaceField';

import { applyKind, applyPlace, type ItemForm } from './itemForm';
import { KindSelector } from './KindSelector';
import { ReservationCodeField } from './ReservationCodeField';
import { ScheduleField } from './ScheduleField';
import { suggestStartTime } from './suggestStartTime';

const MAX_HALF_WIDTH_CODE_LENGTH = 8;

interface ItemFormFieldsProps {
  form: Form<ItemForm>;
  timeline: Timeline;
  optionId: string | null;
}

export function ItemFormFields({ form, timeline, optionId }: ItemFormFieldsProps): ReactElement {
  const { t } = useTranslation('items');
  const { values } = form;
  const { trip } = timeline.snapshot;
  const { startDate: day, timeZone } = values.schedule;
  const branch = findOption(timeline, optionId)?.node.branch;
  // The stored code decides, because a change of layout would remount the field while the user types.
  const hasLongCode = form.initialValues.reservationCode.length > MAX_HALF_WIDTH_CODE_LENGTH;
  const CostAndCodeLayout = hasLongCode ? Fragment : Columns;

  return (
    <>
      <KindSelector value={values.kind} onChange={(kind) => form.setValues(applyKind(values, kind))} />
      <WrappingTextField
        label={t('title')}
        placeholder={t(`titlePlaceholders.${values.kind}`)}
        autoFocus={form.initialValues.title === ''}
        {...form.bindText('title')}
      />
      <ScheduleField
        kind={values.kind}
        trip={trip}
        suggestedStartTime={suggestStartTime(timeline, { day, optionId }, timeZone)}
        {...form.bindValue('schedule')}
      />
      {branch && branch.day !== day && (
        <Banner tone="warning" message={t('leavesBranch', { label: branch.label })} />
      )}
      <PlaceField
        label={t('place')}
        placeholder={t('placePlaceholder')}
        trip={trip}
        value={values.place}
        onChange={(place, searchResult) => form.setValues(applyPlace(values, place, searchResult))}
      />
      <CostAndCodeLayout>
        <MoneyField
          label={t('cost')}
          currency={values.currency}
          placeholder={t('costPlaceholder', { count: trip.partySize })}
          {...form.bindText('cost')}
        />
        <ReservationCodeField {...form.bindText('reservationCode')} />
      </CostAndCodeLayout>
      <TextField
        label={t('notes')}
        placeholder={t('notesPlaceholder')}
        multiline
        {...form.bindText('notes')}
      />
    </>
  );
}
