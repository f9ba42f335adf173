import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { OptionComparison } from '@/domain/branches/optionSummary';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { CELL_PADDING, COLUMN_GAP } from './useColumnWidth';

interface TableRowProps {
  options: OptionComparison[];
  columnWidth: number;
  hasDivider?: boolean;
  renderCell: (option: OptionComparison) => ReactNode;
}

export function TableRow({
  options,
  columnWidth,
  hasDivider = false,
  renderCell,
}: TableRowProps): ReactElement {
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
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  cell: { marginHorizontal: CELL_PADDING, paddingBottom: spacing.sm },
  dividedCell: { paddingTop: 6, paddingBottom: 6, borderTopWidth: 1, borderTopColor: colors.border },
}));
