import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** The dashed row of a day without plans. `children` follow `message` at the end of the row. */
export function EmptyDayBox({ message, children }: { message: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Text variant="footnote" color="textMuted">
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 13,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
