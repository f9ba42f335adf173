import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { avatarColors } from '@/theme/colors';

import { Text } from './Text';

interface AvatarProps {
  /** Selects the colour, so that a user keeps it on every screen. */
  userId: string;
  displayName: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Avatar({ userId, displayName, size = 40, style }: AvatarProps): ReactElement {
  const colorIndex = sumBy([...userId], (character) => character.charCodeAt(0)) % avatarColors.length;
  const [initial = ''] = displayName.trim().toUpperCase();
  const shape = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: avatarColors[colorIndex],
  };

  return (
    <View aria-hidden style={[styles.avatar, shape, style]}>
      <Text
        weight="bold"
        color="onImage"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
