import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/core/TextField';
import { Sheet } from '@/components/feedback/Sheet';
import { useForm } from '@/components/fields/useForm';
import { useGuardedClose } from '@/components/fields/useUnsavedChangesGuard';
import { FieldPair } from '@/components/layout/FieldPair';
import { addDecision } from '@/domain/branches/createBranches';
import type { Timeline } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { KindSelector } from '@/screens/itemEditor/KindSelector';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { useServices } from '@/services/ServicesContext';

import {
  DecisionForm,
  getDayValues,
  getDefaultLabel,
  hasTypedText,
  toNewDecision,
} from './addDecision/DecisionForm';
import { DecisionOptionFields } from './addDecision/DecisionOptionFields';
import { DecisionTimeField } from './addDecision/DecisionTimeField';
import { DayChip } from './DayChip';
import { createBlankOption } from './PricedOptionForm';
import { SubmitButton } from './SubmitButton';

const INITIAL_OPTION_COUNT = 3;

interface AddDecisionSheetProps {
  timeline: Timeline;
  /** The date that the sheet starts with. */
  day: string;
  onAdded?: (branch: { date: string; nodeId: string }) => void;
  onClose: () => void;
}

export function AddDecisionSheet({ timeline, day, onAdded, onClose }: AddDecisionSheetProps): ReactElement {
  const { t } = useTranslation(['branches', 'common']);
  const { trip } = timeline.snapshot;
  const { createId } = useServices();
  const money = useMoneyFormatter(trip.currency);
  const applyEdit = useUndoableEdit(trip.id);

  const form = useForm({
    formClass: DecisionForm,
    initialValues: {
      ...new DecisionForm(),
      ...getDayValues(timeline, day),
      options: range(INITIAL_OPTION_COUNT).map(() => createBlankOption(money)),
    },
    onSubmit(values) {
      const { changes, branchId } = addDecision(timeline, toNewDecision(values, trip.currency), createId);
      if (!applyEdit(changes, t('toasts.decisionAdded'))) return;
      onClose();
      onAdded?.({ date: values.day, nodeId: branchId });
    },
  });
  const requestClose = useGuardedClose(hasTypedText(form.values), onClose);

  function selectDay(date: string): void {
    void form.setValues({ ...form.values, ...getDayValues(timeline, date) });
  }

  return (
    <Sheet
      isVisible
      title={t('addDecision.title')}
      headerAccessory={<DayChip trip={trip} value={form.values.day} onChange={selectDay} />}
      footer={<SubmitButton form={form} label={t('addDecision.submit')} icon="source-branch" />}
      onClose={requestClose}
    >
      <KindSelector {...form.bindValue('kind')} />
      <FieldPair>
        <TextField
          label={t('addDecision.label')}
          placeholder={getDefaultLabel(form.values.kind)}
          {...form.bindText('label')}
        />
        <DecisionTimeField {...form.bindValue('startTime')} />
      </FieldPair>
      <DecisionOptionFields form={form} money={money} />
    </Sheet>
  );
}
