import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { Field } from '@/components/core/Field';
import { listDatePresets } from '@/components/fields/datePresets';
import { DateRangeField } from '@/components/fields/DateRangeField';
import type { Form } from '@/components/fields/useForm';
import { hasCoordinates } from '@/domain/places/coordinates';
import { addDays } from '@/domain/time/calendarDates';
import { useToday } from '@/hooks/useClock';
import { PlaceField } from '@/screens/places/PlaceField';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { setDestination, type DraftForm } from './draftForm';
import { DESTINATION_PRESETS } from './presets';

export function DestinationAndDates({ form }: { form: Form<DraftForm> }): ReactElement {
  const { t } = useTranslation(['ai', 'trips']);
  const styles = useStyles();
  const today = useToday();
  const { values } = form;
  const isUnlistedPlace = values.destination.name !== '' && !hasCoordinates(values.destination);
  const dates = form.bindValue('dates');

  return (
    <>
      <Field label={t('trips:editor.destination')}>
        <ChipRow isScrollable style={styles.presets}>
          {DESTINATION_PRESETS.map(({ name, label, lat, lon, ...place }) => (
            <Chip
              key={name}
              label={name}
              isSelected={label === values.destination.name}
              onPress={() => form.setValues(setDestination(values, { name: label, lat, lon }, place))}
            />
          ))}
        </ChipRow>
        <PlaceField
          label={t('trips:editor.destination')}
          isLabelHidden
          placeholder={t('form.destinationPlaceholder')}
          hint={isUnlistedPlace ? t('form.unlistedPlaceHint') : undefined}
          {...form.bindValue('destination')}
          onChange={(destination, place) => form.setValues(setDestination(values, destination, place))}
        />
      </Field>
      <Field label={t('trips:editor.dates')}>
        <ChipRow isScrollable style={styles.presets}>
          {listDatePresets(values.dates?.startDate ?? addDays(today, 1)).map(({ label, range }) => (
            <Chip
              key={label}
              label={label}
              isSelected={isEqual(range, values.dates)}
              onPress={() => dates.onChange(range)}
            />
          ))}
        </ChipRow>
        <DateRangeField label={t('trips:editor.dates')} isLabelHidden {...dates} />
      </Field>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  presets: { marginTop: -spacing.xs, marginHorizontal: -spacing.gutter },
}));
