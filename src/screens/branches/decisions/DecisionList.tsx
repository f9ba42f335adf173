import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { Section } from '@/components/layout/Section';
import { listDecisions } from '@/domain/branches/decisions';
import type { Timeline } from '@/domain/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { DecisionCard } from './DecisionCard';
import { DecisionProgress } from './DecisionProgress';

interface DecisionListProps {
  timeline: Timeline;
  onOpen: (branchId: string) => void;
}

export function DecisionList({ timeline, onOpen }: DecisionListProps): ReactElement {
  const { t } = useTranslation('branches');
  const styles = useStyles();
  const { undecided, decided } = listDecisions(timeline);
  const sections = [
    { key: 'undecided', title: t('decisions.undecided'), data: undecided },
    { key: 'decided', title: t('decisions.decided'), data: decided },
  ];
  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={({ node }) => node.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<DecisionProgress timeline={timeline} />}
      renderSectionHeader={({ section }) => <Section title={section.title} style={styles.sectionHeader} />}
      renderItem={({ item: decision }) => (
        <DecisionCard
          decision={decision}
          currency={timeline.snapshot.trip.currency}
          onPress={() => onOpen(decision.node.id)}
        />
      )}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { padding: spacing.gutter, paddingTop: spacing.sm },
  sectionHeader: { marginTop: 20 },
}));
