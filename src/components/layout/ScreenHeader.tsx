import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';

const leadingIcons = { back: 'chevron-left', close: 'close' } as const;
/** The title shares one line with the buttons. */
const MAX_TITLE_SCALE = 1.4;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** With `none` the title is large and left-aligned, for a root screen. */
  leading?: 'back' | 'close' | 'none';
  /** Defaults to `navigation.goBack`. */
  onLeadingPress?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isRoot = leading === 'none';
  const align = isRoot ? 'left' : 'center';

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      {!isRoot && (
        <IconButton
          icon={leadingIcons[leading]}
          label={t(leading)}
          onPress={onLeadingPress ?? navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isRoot ? 'display' : 'heading'}
          align={align}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="caption"
            color="textMuted"
            align={align}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
  },
}));
