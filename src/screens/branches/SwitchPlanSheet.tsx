import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { playLightHaptic } from '@/components/core/haptics';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/feedback/Sheet';
import type { PlanName } from '@/domain/branches/switchPlan';
import { formatDate } from '@/domain/time/formatDates';
import type { Timeline } from '@/domain/timeline/types';
import { useToday } from '@/hooks/useClock';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getBookedReminder } from './bookedReminder';
import { DayChip } from './DayChip';
import { findSelectedOffer, listPlanOffers, type PlanOffer } from './switchPlan/planOffers';
import { PlanTile } from './switchPlan/PlanTile';
import { SwitchFooter } from './switchPlan/SwitchFooter';
import { SwitchPreview } from './switchPlan/SwitchPreview';

interface SwitchPlanSheetProps {
  timeline: Timeline;
  /** The date that the sheet starts with. */
  day: string;
  /** By default the sheet switches `day` if that has a branch, and the whole trip otherwise. */
  initialScope?: 'day' | 'trip';
  onClose: () => void;
}

export function SwitchPlanSheet({
  timeline,
  day,
  initialScope = timeline.branches.some(({ branch }) => branch.day === day) ? 'day' : 'trip',
  onClose,
}: SwitchPlanSheetProps): ReactElement {
  const { t } = useTranslation('branches');
  const { trip } = timeline.snapshot;
  const styles = useStyles();
  const today = useToday(trip.timeZone);
  const applyEdit = useUndoableEdit(trip.id);
  const [date, setDate] = useState(day);
  const [scope, setScope] = useState(initialScope);
  // Rain is the urgent case, so it needs no tap of its own.
  const [preferredName, setPreferredName] = useState<PlanName>('rain');

  const offers = listPlanOffers(timeline, scope === 'day' ? date : null);
  const selectedOffer = findSelectedOffer(offers, preferredName);
  const bookedReminder = getBookedReminder(selectedOffer?.choices.map(({ node }) => node) ?? []);

  function selectDate(nextDate: string): void {
    setDate(nextDate);
    setScope('day');
  }

  function applyOffer({ name, changes }: PlanOffer): void {
    playLightHaptic();
    applyEdit(changes, t('switchPlan.done', { plan: t(`switchPlan.planPhrases.${name}`) }), bookedReminder);
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={t('switchPlan.title')}
      headerAccessory={<DayChip trip={trip} value={date} onChange={selectDate} />}
      footer={
        selectedOffer && (
          <SwitchFooter
            offer={selectedOffer}
            currency={trip.currency}
            onConfirm={() => applyOffer(selectedOffer)}
          />
        )
      }
      onClose={onClose}
    >
      <SegmentedControl
        label={t('switchPlan.scope')}
        segments={[
          { value: 'day', label: date === today ? t('switchPlan.today') : formatDate(date, 'withWeekday') },
          { value: 'trip', label: t('switchPlan.wholeTrip') },
        ]}
        value={scope}
        onChange={setScope}
      />
      <View role="radiogroup" aria-label={t('switchPlan.plan')} style={styles.tiles}>
        {offers.map((offer) => (
          <PlanTile
            key={offer.name}
            offer={offer}
            isSelected={offer === selectedOffer}
            onPress={() => setPreferredName(offer.name)}
          />
        ))}
      </View>
      {!!bookedReminder && (
        <Banner tone="warning" icon="ticket-confirmation-outline" message={bookedReminder} />
      )}
      {selectedOffer ? (
        <SwitchPreview choices={selectedOffer.choices} trip={trip} />
      ) : (
        <Banner title={t('switchPlan.nothingTitle')} message={t('switchPlan.nothingMessage')} />
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
