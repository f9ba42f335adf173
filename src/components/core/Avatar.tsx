import { useContext, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { avatarColors, neutralAvatarColor } from '@/theme/colors';

import { Text } from './Text';
import { TripMembersContext } from './TripMembersContext';

interface AvatarProps {
  userId: string;
  displayName: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The colour follows the user's index among the trip's members, so that two with one initial look different. */
export function Avatar({ userId, displayName, size = 40, style }: AvatarProps): ReactElement {
  const memberIndex = useContext(TripMembersContext).findIndex((member) => member.userId === userId);
  const [initial = ''] = displayName.trim().toUpperCase();
  const shape = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor:
      memberIndex === -1 ? neutralAvatarColor : avatarColors[memberIndex % avatarColors.length],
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
