import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';

import type { TripTabParamList } from './types';

const TAB_ICONS: Record<keyof TripTabParamList, IconName> = {
  Timeline: 'source-branch',
  Budget: 'wallet-outline',
  Map: 'map-outline',
  Album: 'image-multiple-outline',
  Collection: 'bookmark-multiple-outline',
};

/** Five labels share the width, so they cannot follow the largest text sizes. */
const MAX_LABEL_SCALE = 1.1;

export function TripTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);
  const tabBarStyle = descriptors[state.routes[state.index]?.key ?? '']?.options.tabBarStyle;

  return (
    <Animated.View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }, tabBarStyle]}
      onLayout={(event) => setTabBarHeight?.(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TripTabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={TAB_ICONS[name]} size={24} color={color} />
            <Text
              variant="caption"
              weight="medium"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={isNarrowScreen && styles.narrowLabel}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  narrowLabel: { fontSize: 11 },
}));
