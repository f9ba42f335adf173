import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemKind } from '@/api/types';
import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { TextField } from '@/components/core/TextField';
import { Sheet } from '@/components/feedback/Sheet';
import { useForm } from '@/components/fields/useForm';
import { useGuardedClose } from '@/components/fields/useUnsavedChangesGuard';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { addDecision } from '@/domain/branches/createBranches';
import type { Timeline } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { kindStyles } from '@/theme/icons';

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
const KINDS: ItemKind[] = ['meal', 'sight', 'stay', 'transport', 'other'];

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
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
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
      <ChipRow isScrollable role="radiogroup" aria-label={t('addDecision.kind')} style={styles.kinds}>
        {KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`common:kinds.${kind}`)}
            icon={kindStyles[kind].icon}
            isSelected={kind === form.values.kind}
            onPress={() => void form.setFieldValue('kind', kind)}
          />
        ))}
      </ChipRow>
      <View style={styles.row}>
        <TextField
          label={t('addDecision.label')}
          placeholder={getDefaultLabel(form.values.kind)}
          style={hasLargeText ? styles.fullWidth : styles.label}
          {...form.bindText('label')}
        />
        <View style={hasLargeText ? styles.fullWidth : styles.time}>
          <DecisionTimeField {...form.bindValue('startTime')} />
        </View>
      </View>
      <DecisionOptionFields form={form} money={money} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  kinds: { marginHorizontal: -spacing.gutter },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  label: { flex: 1 },
  time: { width: '38%' },
  fullWidth: { width: '100%' },
}));
