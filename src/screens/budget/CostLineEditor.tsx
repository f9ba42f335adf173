import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CostLine, Trip } from '@/api/types';
import { Button } from '@/components/core/Button';
import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { IconButton } from '@/components/core/IconButton';
import { TextField } from '@/components/core/TextField';
import { MoneyField } from '@/components/fields/MoneyField';
import { TripDayField } from '@/components/fields/TripDayField';
import { useForm } from '@/components/fields/useForm';
import { useUnsavedChangesGuard } from '@/components/fields/useUnsavedChangesGuard';
import { Footer } from '@/components/layout/Footer';
import { FormScreen } from '@/components/layout/FormScreen';
import { buildCreateChange, buildDeleteChange, buildUpdateChanges } from '@/domain/changes/buildChanges';
import type { RecordChange } from '@/domain/changes/types';
import { isDateInRange } from '@/domain/time/calendarDates';
import { useToday } from '@/hooks/useClock';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { useServices } from '@/services/ServicesContext';

import { buildCostLineValues, CostLineForm, toCostLineFields } from './costLineForm';

const SUGGESTION_NAMES = ['insurance', 'transitPass', 'mobileData', 'visa', 'souvenirs'] as const;

interface CostLineEditorProps {
  title: string;
  trip: Trip;
  /** Undefined for a new line. */
  initialCostLine: CostLine | undefined;
}

export function CostLineEditor({ title, trip, initialCostLine }: CostLineEditorProps): ReactElement {
  const { t } = useTranslation(['budget', 'common']);
  const { createId } = useServices();
  const navigation = useNavigation();
  const money = useMoneyFormatter(trip.currency);
  const today = useToday(trip.timeZone);
  const applyEdit = useUndoableEdit(trip.id);
  // Saving compares with the line as it was opened, so another member's edit to another field survives.
  const [costLine] = useState(initialCostLine);
  const form = useForm({
    formClass: CostLineForm,
    initialValues: buildCostLineValues(
      costLine ?? { date: isDateInRange(today, trip) ? today : null },
      money,
    ),
    onSubmit: saveCostLine,
  });
  const disableGuard = useUnsavedChangesGuard(form.dirty);

  function applyAndClose(changes: RecordChange[], message: string): void {
    if (!applyEdit(changes, message)) return;
    disableGuard();
    navigation.goBack();
  }

  function saveCostLine(values: CostLineForm): void {
    const fields = toCostLineFields(values, trip.currency);
    const changes = costLine
      ? buildUpdateChanges('costLines', costLine, fields)
      : [buildCreateChange('costLines', createId(), fields)];
    applyAndClose(changes, t('editor.saved', { label: fields.label }));
  }

  function deleteCostLine(storedLine: CostLine): void {
    applyAndClose(
      [buildDeleteChange('costLines', storedLine)],
      t('editor.deleted', { label: storedLine.label }),
    );
  }

  return (
    <FormScreen
      header={
        <SyncStatusHeader
          title={title}
          subtitle={trip.title}
          leading="close"
          actions={
            costLine && (
              <IconButton
                icon="trash-can-outline"
                color="danger"
                label={t('editor.delete')}
                onPress={() => deleteCostLine(costLine)}
              />
            )
          }
        />
      }
      footer={
        <Footer note={form.errorSummary}>
          <Button label={t('common:save')} onPress={form.submitForm} />
        </Footer>
      }
    >
      <TextField
        label={t('editor.label')}
        placeholder={t('editor.labelPlaceholder')}
        {...form.bindText('label')}
      />
      {!costLine && (
        <ChipRow>
          {SUGGESTION_NAMES.map((name) => t(`editor.suggestions.${name}`)).map((label) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === form.values.label}
              onPress={() => form.setFieldValue('label', label)}
            />
          ))}
        </ChipRow>
      )}
      <MoneyField
        label={t('editor.amount')}
        hint={t('editor.amountHint')}
        currency={form.values.currency}
        autoFocus={costLine?.amountMinor === null}
        {...form.bindText('amount')}
      />
      <TripDayField
        label={t('editor.date')}
        trip={trip}
        emptyOption={{ label: t('costs.noDate'), onSelect: () => void form.setFieldValue('date', null) }}
        {...form.bindValue('date')}
      />
    </FormScreen>
  );
}
