import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useToastClearance } from '@/components/feedback/useToastClearance';
import type { BranchNode } from '@/domain/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { ChooseButton } from '../ChooseButton';
import { TableRow, type TableColumns } from './TableRow';

/** The height above the window's bottom edge that a footer and a toast with a reminder cover. */
const TOAST_AREA_HEIGHT = 260;

/** Moves toasts above the buttons if they would cover them, so that Undo never appears in place of Choose. */
export function ChooseRow({ node, ...columns }: TableColumns & { node: BranchNode }): ReactElement {
  const styles = useStyles();
  const rowRef = useRef<View>(null);
  const [rowTop, setRowTop] = useState(0);
  const distanceFromBottom = useSafeAreaFrame().height - rowTop;
  useToastClearance(distanceFromBottom < TOAST_AREA_HEIGHT ? distanceFromBottom : 0);

  return (
    <View
      ref={rowRef}
      style={styles.row}
      onLayout={() => rowRef.current?.measureInWindow((_left, top) => setRowTop(top))}
    >
      <TableRow
        {...columns}
        variant="unpadded"
        renderCell={(option) => <ChooseButton node={node} option={option} size="medium" />}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ row: { paddingTop: spacing.sm } }));
