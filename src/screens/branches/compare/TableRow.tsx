import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { OptionComparison } from '@/domain/branches/optionSummary';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { CELL_PADDING, COLUMN_GAP } from './useColumnLayout';

export interface TableColumns {
  options: OptionComparison[];
  columnWidth: number;
}

interface TableRowProps extends TableColumns {
  variant?: 'plain' | 'divided' | 'unpadded';
  renderCell: (option: OptionComparison) => ReactNode;
}

export function TableRow({
  options,
  columnWidth,
  variant = 'plain',
  renderCell,
}: TableRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="row" style={styles.row}>
      {options.map((option) => (
        <View key={option.id} role="cell" style={[styles.cell, { width: columnWidth }]}>
          <View style={styles[variant]}>{renderCell(option)}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  cell: { paddingHorizontal: CELL_PADDING },
  plain: { paddingBottom: spacing.sm },
  divided: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  unpadded: {},
}));
