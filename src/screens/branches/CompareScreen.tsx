import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/core/IconButton';
import { Columns } from '@/components/layout/Columns';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { useBottomInset } from '@/components/layout/useBottomInset';
import { canAddOption } from '@/domain/branches/editOptions';
import { getDayNumber } from '@/domain/time/calendarDates';
import type { RootScreenProps } from '@/navigation/types';
import { AddAlternativesSheet } from '@/screens/ai/alternative/AddAlternativesSheet';
import { AlternativesButton } from '@/screens/ai/alternative/AlternativesButton';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { getDayTitle } from '@/screens/timeline/dayLabels';

import { AddOptionButton } from './AddOptionButton';
import { BranchBoundary, type BranchProps } from './BranchBoundary';
import { CompareSkeleton } from './compare/CompareSkeleton';
import { ComparisonPager } from './compare/ComparisonPager';

export function CompareScreen({ route }: RootScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation('branches');
  return (
    <BranchBoundary
      {...route.params}
      header={<SyncStatusHeader leading="close" title={t('compare.title')} />}
      skeleton={<CompareSkeleton />}
    >
      {(branch) => <Comparison {...branch} />}
    </BranchBoundary>
  );
}

function Comparison({ timeline, node }: BranchProps): ReactElement {
  const { t } = useTranslation(['branches', 'timeline']);
  const { trip } = timeline.snapshot;
  const { label, day } = node.branch;
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const [focusedOptionId, setFocusedOptionId] = useState(node.chosenOption?.id);
  const [isAddingAlternatives, setIsAddingAlternatives] = useState(false);
  const hasFooter = canAddOption(node);
  const dayTitle = getDayTitle({ date: day, dayNumber: getDayNumber(day, trip) });

  return (
    <Screen style={!hasFooter && { paddingBottom: bottomInset }}>
      <SyncStatusHeader
        leading="close"
        title={label}
        subtitle={`${dayTitle} · ${t('timeline:branch.options', { count: node.options.length })}`}
        actions={
          <IconButton
            icon="pencil-outline"
            label={t('editor.title')}
            onPress={() => navigation.navigate('BranchEditor', { tripId: trip.id, branchId: node.id })}
          />
        }
      />
      <ComparisonPager timeline={timeline} node={node} focusedOptionId={focusedOptionId} />
      {hasFooter && (
        <Footer>
          <Columns>
            <AddOptionButton timeline={timeline} node={node} onAdded={setFocusedOptionId} />
            {trip.createdByAi && <AlternativesButton onPress={() => setIsAddingAlternatives(true)} />}
          </Columns>
        </Footer>
      )}
      {isAddingAlternatives && (
        <AddAlternativesSheet
          timeline={timeline}
          day={day}
          branchId={node.id}
          onClose={() => setIsAddingAlternatives(false)}
        />
      )}
    </Screen>
  );
}
