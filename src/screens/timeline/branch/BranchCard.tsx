import { maxBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { summarizeOptions, type OptionSummary } from '@/domain/branches/optionSummary';
import type { BranchNode, TimelineDay } from '@/domain/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { DispatchCommand, FocusTarget, TimelineTrip } from '../types';
import { BranchFrame } from './BranchFrame';
import { BranchHeader } from './BranchHeader';
import { OptionCard } from './OptionCard';
import { OptionCarousel } from './OptionCarousel';
import { PageIndicator } from './PageIndicator';
import { useVisibleOption } from './useVisibleOption';

/** A swipe reveals the adjacent page, and the edge of the one after it. */
const MAX_MOUNTED_PAGE_DISTANCE = 2;

interface BranchCardProps {
  node: BranchNode;
  trip: TimelineTrip;
  overlapByItemId: TimelineDay['overlapByItemId'];
  header?: ReactNode;
  focus?: FocusTarget | null;
  /** Without it the options can be swiped but not changed. */
  dispatch?: DispatchCommand;
}

export function BranchCard({
  node,
  trip,
  overlapByItemId,
  header = <BranchHeader node={node} />,
  focus = null,
  dispatch,
}: BranchCardProps): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const [pageIndex, setPageIndex] = useVisibleOption(node, focus);
  const { label } = node.branch;
  const hasAlternatives = node.options.length > 1;
  const options = summarizeOptions(node);
  const longestOption = maxBy(options, ({ items }) => items.length);

  function renderOption(option: OptionSummary, index: number): ReactElement {
    // `longestOption` stays mounted because it sets the height.
    const isMounted = Math.abs(index - pageIndex) <= MAX_MOUNTED_PAGE_DISTANCE || option === longestOption;
    if (!isMounted) return <View key={option.id} />;
    return (
      <OptionCard
        key={option.id}
        node={node}
        option={option}
        trip={trip}
        overlapByItemId={overlapByItemId}
        dispatch={dispatch}
      />
    );
  }

  return (
    <BranchFrame label={label}>
      {header}
      <OptionCarousel pageIndex={pageIndex} onPageChange={setPageIndex}>
        {options.map(renderOption)}
      </OptionCarousel>
      <View style={styles.footer}>
        <View style={styles.indicator}>
          {hasAlternatives && (
            <PageIndicator
              pageIndex={pageIndex}
              pageCount={node.options.length}
              onPageChange={setPageIndex}
            />
          )}
        </View>
        {dispatch && hasAlternatives && (
          <Button
            variant="text"
            size="small"
            icon="compare-horizontal"
            label={t('branch.compare')}
            aria-label={t('branch.compareLabel', { label })}
            onPress={() => dispatch({ type: 'compareOptions', node })}
            style={styles.button}
          />
        )}
        {dispatch && (
          <Button
            variant="text"
            size="small"
            icon="pencil-outline"
            label={t('branch.edit')}
            aria-label={t('branch.editLabel', { label })}
            onPress={() => dispatch({ type: 'editBranch', node })}
            style={styles.button}
          />
        )}
      </View>
    </BranchFrame>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 10,
    marginTop: -spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  indicator: { flexGrow: 1, alignItems: 'flex-start' },
  button: { paddingHorizontal: spacing.sm },
}));
