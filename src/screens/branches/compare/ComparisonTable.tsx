import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import type { OptionComparison } from '@/domain/branches/optionSummary';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { BranchProps } from '../BranchBoundary';
import { ChooseButton } from '../ChooseButton';
import { getOptionName } from '../optionNames';
import { VoteControl } from '../VoteControl';
import { CostCell } from './CostCell';
import { ItemsCell } from './ItemsCell';
import { TitleCell } from './TitleCell';
import { COLUMN_GAP } from './useColumnWidth';
import { useFactRows } from './useFactRows';

interface ComparisonTableProps extends BranchProps {
  options: OptionComparison[];
  columnWidth: number;
}

/** Lays out rows, so that the cells of all options align, in front of one card per column. */
export function ComparisonTable({
  timeline,
  node,
  options,
  columnWidth,
}: ComparisonTableProps): ReactElement {
  const { t } = useTranslation('branches');
  const { trip, members } = timeline.snapshot;
  const styles = useStyles();
  const factRows = useFactRows(options, trip.currency);
  const rowProps = { options, columnWidth };

  return (
    <View role="table" aria-label={node.branch.label} style={styles.table}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.row]}>
        {options.map(({ id, isChosen }) => (
          <Card key={id} isSelected={isChosen} style={{ width: columnWidth }} />
        ))}
      </View>
      <TableRow {...rowProps} renderCell={(option) => <TitleCell option={option} />} />
      <TableRow
        {...rowProps}
        renderCell={(option) => <CostCell option={option} currency={trip.currency} />}
      />
      <TableRow {...rowProps} hasDivider renderCell={(option) => <ItemsCell node={node} option={option} />} />
      {factRows.map(({ label, getText, getColor }) => (
        <TableRow
          key={label}
          {...rowProps}
          hasDivider
          renderCell={(option) => (
            <View
              accessible
              aria-label={`${getOptionName(option)}, ${label}, ${getText(option) ?? t('compare.none')}`}
            >
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text variant="label" color={getColor?.(option)} isTabular>
                {getText(option) ?? '–'}
              </Text>
            </View>
          )}
        />
      ))}
      {options.some(({ option }) => option.notes !== '') && (
        <TableRow
          {...rowProps}
          hasDivider
          renderCell={({ option }) => (
            <>
              <Text variant="caption" color="textMuted">
                {t('compare.notes')}
              </Text>
              <Text variant="footnote" numberOfLines={6}>
                {option.notes || '–'}
              </Text>
            </>
          )}
        />
      )}
      {members.length > 1 && (
        <TableRow
          {...rowProps}
          hasDivider
          renderCell={(option) => (
            <View style={styles.votes}>
              <Text
                variant="caption"
                color={option.isMostVoted ? 'text' : 'textMuted'}
                weight={option.isMostVoted ? 'semibold' : undefined}
              >
                {t('votes', { count: option.voters.length })}
              </Text>
              <VoteControl tripId={trip.id} node={node} option={option} style={styles.voteControl} />
            </View>
          )}
        />
      )}
      <TableRow
        {...rowProps}
        renderCell={(option) => <ChooseButton node={node} option={option} size="medium" />}
      />
    </View>
  );
}

interface TableRowProps extends Pick<ComparisonTableProps, 'options' | 'columnWidth'> {
  hasDivider?: boolean;
  renderCell: (option: OptionComparison) => ReactNode;
}

function TableRow({ options, columnWidth, hasDivider = false, renderCell }: TableRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="row" style={styles.row}>
      {options.map((option) => (
        <View key={option.id} role="cell" style={{ width: columnWidth }}>
          <View style={[styles.cell, hasDivider && styles.dividedCell]}>{renderCell(option)}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  table: { paddingTop: 14, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  cell: { marginHorizontal: spacing.md, paddingBottom: spacing.sm },
  dividedCell: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  votes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  voteControl: { marginRight: -6 },
}));
