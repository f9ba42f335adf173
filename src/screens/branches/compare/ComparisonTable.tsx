import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/core/Card';
import type { OptionComparison } from '@/domain/branches/optionSummary';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { BranchProps } from '../BranchBoundary';
import { ChooseButton } from '../ChooseButton';
import { OptionTagBadge } from '../OptionTagBadge';
import { CostCell, getAmountVariant } from './CostCell';
import { FactCell } from './FactCell';
import { ItemsCell } from './ItemsCell';
import { TableRow } from './TableRow';
import { TitleCell } from './TitleCell';
import { CELL_PADDING, COLUMN_GAP } from './useColumnWidth';
import { useFactRows } from './useFactRows';
import { VotesCell } from './VotesCell';

interface ComparisonTableProps extends BranchProps {
  options: OptionComparison[];
  columnWidth: number;
}

/**
 * Lays out rows, so that the cells of all options align, in front of one card per column. The names and the
 * Choose buttons stay in view while the rows between them scroll.
 */
export function ComparisonTable({
  timeline,
  node,
  options,
  columnWidth,
}: ComparisonTableProps): ReactElement {
  const { trip, members } = timeline.snapshot;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const money = useMoneyFormatter(trip.currency);
  const factRows = useFactRows(options, trip.currency);
  const amountVariant = getAmountVariant(options, money, (columnWidth - 2 * CELL_PADDING) / fontScale);
  const rowProps = { options, columnWidth };

  return (
    <View role="table" aria-label={node.branch.label} style={styles.table}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.cards]}>
        {options.map(({ id, isChosen }) => (
          <Card key={id} isSelected={isChosen} style={{ width: columnWidth }} />
        ))}
      </View>
      <TableRow {...rowProps} renderCell={(option) => <TitleCell option={option} />} />
      <ScrollView alwaysBounceVertical={false} showsVerticalScrollIndicator={false}>
        <TableRow
          {...rowProps}
          renderCell={(option) => (
            <View style={styles.tag}>
              <OptionTagBadge option={option} />
            </View>
          )}
        />
        <TableRow
          {...rowProps}
          renderCell={(option) => <CostCell option={option} money={money} amountVariant={amountVariant} />}
        />
        <TableRow
          {...rowProps}
          hasDivider
          renderCell={(option) => <ItemsCell node={node} option={option} />}
        />
        {members.length > 1 && (
          <TableRow
            {...rowProps}
            hasDivider
            renderCell={(option) => <VotesCell node={node} option={option} />}
          />
        )}
        {factRows.map((row) => (
          <TableRow
            key={row.label}
            {...rowProps}
            hasDivider
            renderCell={(option) => <FactCell row={row} option={option} />}
          />
        ))}
      </ScrollView>
      <TableRow
        {...rowProps}
        hasDivider
        renderCell={(option) => <ChooseButton node={node} option={option} size="medium" />}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  table: { flexShrink: 1, paddingTop: spacing.md, paddingBottom: 6 },
  cards: { flexDirection: 'row', gap: COLUMN_GAP },
  tag: { flexDirection: 'row' },
}));
