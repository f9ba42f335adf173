import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlternativeJob } from '@/api/ai';
import { hasErrorCode } from '@/api/ApiError';
import type { AlternativeResult, TripSnapshot } from '@/api/types';
import { Button } from '@/components/core/Button';
import { playLightHaptic } from '@/components/core/haptics';
import { Text } from '@/components/core/Text';
import { useToast } from '@/components/feedback/useToast';
import { Footer } from '@/components/layout/Footer';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { resolveProposal, revertProposal } from '@/domain/ai/proposals';
import type { Timeline } from '@/domain/timeline/types';
import { useAcceptAiJob } from '@/state/aiJobs';
import { useEditTrip } from '@/state/edits';
import { tagStyles } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

import { AcceptButtons } from '../AcceptButtons';
import { FailureBanner } from '../FailureBanner';
import { SampleBanner } from '../SampleBanner';
import { DifferenceSummary } from './DifferenceSummary';
import { CurrentPlanCard, NewOptionCard } from './ProposalCards';

interface AlternativePreviewProps {
  job: AlternativeJob;
  result: AlternativeResult;
  timeline: Timeline;
}

export function AlternativePreview({ job, result, timeline }: AlternativePreviewProps): ReactElement {
  const { t } = useTranslation(['ai', 'common']);
  const { tripId, type } = job.input;
  const navigation = useNavigation();
  const showToast = useToast();
  const editTrip = useEditTrip(tripId);
  const accept = useAcceptAiJob(job);
  // Resolved once, so that the comparison does not shift when Accept or another member changes the trip.
  const [proposals] = useState(() => result.proposals.map((proposal) => resolveProposal(timeline, proposal)));
  const trip = { ...timeline.snapshot.trip, currency: result.currency };

  function showNewOption(snapshot: TripSnapshot): void {
    const focus = { optionId: proposals[0]?.option.id };
    navigation.navigate('Trip', { tripId, screen: 'Timeline', params: { focus } }, { pop: true });
    playLightHaptic();
    showToast({
      message: t(`types.${type}.added`),
      icon: tagStyles[type].icon,
      action: {
        label: t('common:undo'),
        onPress: () => editTrip(proposals.flatMap((proposal) => revertProposal(snapshot, proposal))),
      },
    });
  }

  return (
    <>
      <ScrollContent>
        <DifferenceSummary type={type} proposals={proposals} currency={result.currency} />
        {proposals.map((proposal) => (
          <View key={proposal.option.id} style={styles.proposal}>
            {proposals.length > 1 && (
              <Text role="heading" variant="heading" style={styles.label}>
                {proposal.label}
              </Text>
            )}
            <NewOptionCard proposal={proposal} trip={trip} isSample={result.isSample} />
            {proposal.currentItems.length > 0 && <CurrentPlanCard proposal={proposal} trip={trip} />}
          </View>
        ))}
        {result.isSample && <SampleBanner />}
        <Text variant="footnote" color="textMuted" align="center">
          {t('alternatives.acceptNote')}
        </Text>
      </ScrollContent>
      {hasErrorCode(accept.error, 'ai_target_changed') ? (
        <Footer>
          <FailureBanner code="ai_target_changed" />
          <Button label={t('alternatives.backToPlan')} onPress={navigation.goBack} />
        </Footer>
      ) : (
        <Footer>
          <AcceptButtons
            isAccepting={accept.isPending}
            error={accept.error}
            onAccept={() => accept.mutate(undefined, { onSuccess: showNewOption })}
            onDiscard={navigation.goBack}
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({ proposal: { gap: spacing.md }, label: { marginTop: spacing.sm } });
