import { partition } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/core/Card';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { BranchProps } from '../BranchBoundary';
import { OptionTagBadge } from '../OptionTagBadge';
import { ChooseRow } from './ChooseRow';
import { CostCell, getAmountVariant } from './CostCell';
import { EmptyColumn } from './EmptyColumn';
import { FactCell } from './FactCell';
import { ItemsCell } from './ItemsCell';
import { TableBody } from './TableBody';
import { TableRow, type TableColumns } from './TableRow';
import { TitleCell } from './TitleCell';
import { CELL_PADDING, COLUMN_GAP } from './useColumnLayout';
import { useFactRows, type FactRow } from './useFactRows';
import { VotesCell } from './VotesCell';

/**
 * Lays out rows, so that the cells of all options align, in front of one card per column. The names and the
 * Choose buttons stay in view while the rows between them scroll.
 */
export const ComparisonTable = memo(function ComparisonTable({
  timeline,
  node,
  options,
  columnWidth,
}: BranchProps & TableColumns): ReactElement {
  const { trip, members } = timeline.snapshot;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const money = useMoneyFormatter(trip.currency);
  const [proseRows, otherRows] = partition(useFactRows(options, trip.currency), (row) => row.isProse);
  const amountVariant = getAmountVariant(options, money, (columnWidth - 2 * CELL_PADDING) / fontScale);
  const columns = { options, columnWidth };

  function renderFactRow(row: FactRow): ReactElement {
    return (
      <TableRow
        key={row.label}
        {...columns}
        variant="divided"
        renderCell={(option) => <FactCell row={row} option={option} />}
      />
    );
  }

  return (
    <View
      role="table"
      aria-label={node.branch.label}
      style={[styles.table, { minWidth: 2 * columnWidth + COLUMN_GAP }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.cards]}>
        {options.map(({ id, isChosen }) => (
          <Card key={id} isSelected={isChosen} style={{ width: columnWidth }} />
        ))}
        {options.length === 1 && <EmptyColumn width={columnWidth} />}
      </View>
      <TableRow {...columns} renderCell={(option) => <TitleCell option={option} />} />
      <TableBody {...columns} notesRow={proseRows.map(renderFactRow)}>
        <TableRow
          {...columns}
          renderCell={(option) => (
            <View style={styles.tag}>
              <OptionTagBadge option={option} />
            </View>
          )}
        />
        <TableRow
          {...columns}
          renderCell={(option) => <CostCell option={option} money={money} amountVariant={amountVariant} />}
        />
        <TableRow
          {...columns}
          variant="divided"
          renderCell={(option) => <ItemsCell node={node} option={option} />}
        />
        {members.length > 1 && (
          <TableRow
            {...columns}
            variant="divided"
            renderCell={(option) => <VotesCell node={node} option={option} />}
          />
        )}
        {otherRows.map(renderFactRow)}
      </TableBody>
      <ChooseRow node={node} {...columns} />
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  table: { flexShrink: 1, paddingVertical: spacing.md },
  cards: { flexDirection: 'row', gap: COLUMN_GAP },
  tag: { flexDirection: 'row' },
}));
