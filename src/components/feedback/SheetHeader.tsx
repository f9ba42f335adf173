import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { useInitialFocusRef } from '@/hooks/useScreenReader';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** The header does not scroll, so it must leave room for the content above the keyboard. */
const MAX_TITLE_SCALE = 1.3;

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown between the title and the close button. */
  headerAccessory?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, headerAccessory, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleRef = useInitialFocusRef();
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text
            ref={titleRef}
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="footnote" color="textMuted" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </View>
        {headerAccessory}
        <IconButton
          icon="close"
          label={t('close')}
          variant="sunken"
          size="small"
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  header: { gap: 5, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, paddingVertical: spacing.xs },
  closeButton: { alignSelf: 'flex-start' },
}));
