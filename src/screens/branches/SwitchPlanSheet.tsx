import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { playLightHaptic } from '@/components/core/haptics';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/feedback/Sheet';
import type { PlanName } from '@/domain/branches/switchPlan';
import type { Timeline } from '@/domain/timeline/types';
import { useToday } from '@/hooks/useClock';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';

import { getBookedReminder } from './bookedReminder';
import { DayChip } from './DayChip';
import { PlanGrid } from './switchPlan/PlanGrid';
import { findSelectedOffer, listPlanOffers, type PlanOffer } from './switchPlan/planOffers';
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

function hasBranchOnDate(timeline: Timeline, date: string): boolean {
  return timeline.branches.some(({ branch }) => branch.day === date);
}

export function SwitchPlanSheet({
  timeline,
  day,
  initialScope = hasBranchOnDate(timeline, day) ? 'day' : 'trip',
  onClose,
}: SwitchPlanSheetProps): ReactElement {
  const { t } = useTranslation('branches');
  const { trip } = timeline.snapshot;
  const today = useToday(trip.timeZone);
  const applyEdit = useUndoableEdit(trip.id);
  const [date, setDate] = useState(day);
  const [scope, setScope] = useState(initialScope);
  // Rain is the urgent case, so it needs no tap of its own.
  const [preferredName, setPreferredName] = useState<PlanName>('rain');

  const hasBranches = scope === 'day' ? hasBranchOnDate(timeline, date) : timeline.branches.length > 0;
  const offers = listPlanOffers(timeline, scope === 'day' ? date : null);
  const selectedOffer = findSelectedOffer(offers, preferredName);
  const bookedReminder = getBookedReminder(selectedOffer?.choices.map(({ node }) => node) ?? []);

  function applyOffer({ name, changes }: PlanOffer): void {
    playLightHaptic();
    applyEdit(changes, t('switchPlan.done', { plan: t(`switchPlan.planPhrases.${name}`) }), bookedReminder);
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={t('switchPlan.title')}
      headerAccessory={scope === 'day' && <DayChip trip={trip} value={date} onChange={setDate} />}
      footer={
        selectedOffer && (
          <SwitchFooter
            {...selectedOffer}
            currency={trip.currency}
            confirmLabel={t('switchPlan.submit', { plan: t(`switchPlan.planPhrases.${selectedOffer.name}`) })}
            onConfirm={() => applyOffer(selectedOffer)}
          />
        )
      }
      onClose={onClose}
    >
      <SegmentedControl
        label={t('switchPlan.scope')}
        segments={[
          { value: 'day', label: t(date === today ? 'switchPlan.today' : 'switchPlan.oneDay') },
          { value: 'trip', label: t('switchPlan.wholeTrip') },
        ]}
        value={scope}
        onChange={setScope}
      />
      {hasBranches && <PlanGrid offers={offers} value={selectedOffer?.name} onChange={setPreferredName} />}
      {!!bookedReminder && (
        <Banner tone="warning" icon="ticket-confirmation-outline" message={bookedReminder} />
      )}
      {selectedOffer ? (
        <SwitchPreview choices={selectedOffer.choices} trip={trip} />
      ) : (
        <Banner
          title={t('switchPlan.emptyTitle')}
          message={t(hasBranches ? 'switchPlan.noTags' : `switchPlan.noBranches.${scope}`)}
        />
      )}
    </Sheet>
  );
}
