import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface SelectionHeaderProps {
  selectedCount: number;
  onEnd: () => void;
}

/** Covers the collapsed hero in selection mode. */
export function SelectionHeader({ selectedCount, onEnd }: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <ScreenHeader
        title={t('selection.count', { count: selectedCount })}
        leading="close"
        onLeadingPress={onEnd}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 2, backgroundColor: colors.background },
}));
