import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { playLightHaptic } from '@/components/core/haptics';
import { useBackHandler } from '@/components/feedback/useBackHandler';
import { Footer } from '@/components/layout/Footer';
import { createBranchFromItems, getMakeBranchDisabledReason } from '@/domain/branches/createBranches';
import { listAllItems } from '@/domain/timeline/nodes';
import type { Timeline } from '@/domain/timeline/types';
import type { TripTabProps } from '@/navigation/types';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { useServices } from '@/services/ServicesContext';

import { getDefaultBranchLabel } from '../defaultBranchLabel';
import type { FocusTarget } from '../types';

interface SelectionFooterProps {
  timeline: Timeline;
  selectedItemIds: string[];
  /** Receives the new branch. */
  onFocus: (target: FocusTarget) => void;
  onEnd: () => void;
}

/** Replaces the tab bar in selection mode. */
export function SelectionFooter({
  timeline,
  selectedItemIds,
  onFocus,
  onEnd,
}: SelectionFooterProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { createId } = useServices();
  const applyEdit = useUndoableEdit(timeline.snapshot.trip.id);
  const navigation = useNavigation<TripTabProps<'Timeline'>['navigation']>();

  useBackHandler(useIsFocused(), onEnd);
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  // Omits a selected item that another member has since deleted or moved into an option.
  const items = timeline.days
    .flatMap((day) => day.nodes.filter(({ id }) => selectedItemIds.includes(id)))
    .flatMap(listAllItems);
  const itemIds = items.map(({ id }) => id);
  const disabledReason = getMakeBranchDisabledReason(timeline, itemIds);

  function makeBranch(): void {
    const [firstItem] = items;
    if (!firstItem) return;
    const { changes, branchId } = createBranchFromItems(
      timeline,
      { itemIds, label: getDefaultBranchLabel(firstItem) },
      createId,
    );
    playLightHaptic();
    applyEdit(changes, t('toasts.branchMade'), t('toasts.branchMadeDetail'));
    onEnd();
    onFocus({ date: firstItem.day, nodeId: branchId, isNewBranch: true });
  }

  return (
    <BottomTabBarHeightContext value={0}>
      <Footer
        note={
          disabledReason
            ? t(`selection.disabledReasons.${disabledReason}`)
            : t('selection.outcome', { count: items.length })
        }
      >
        <Button
          icon="source-branch"
          label={t('selection.makeBranch')}
          isDisabled={disabledReason !== null}
          onPress={makeBranch}
        />
      </Footer>
    </BottomTabBarHeightContext>
  );
}
