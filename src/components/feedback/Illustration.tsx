import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { darkIllustrationColors, lightIllustrationColors } from '@/theme/illustrationColors';
import { useTheme } from '@/theme/useTheme';

import { illustrationSubjects } from './illustrationSubjects';

export type IllustrationName = keyof typeof illustrationSubjects;

/** A subject in front of the sun and hills that every empty and error state shares. */
export function Illustration({
  name,
  width = 230,
}: {
  name: IllustrationName;
  width?: number;
}): ReactElement {
  const colors = useTheme().isDark ? darkIllustrationColors : lightIllustrationColors;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={width * 0.8}
        viewBox="0 0 200 160"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={100} cy={80} r={74} fill={colors.sky} />
        <Circle cx={152} cy={34} r={21} fill={colors.amber} opacity={0.18} />
        <Circle cx={152} cy={34} r={13} fill={colors.amberSoft} />
        <Path d="M27.8 96C52 78 70 84 96 98s50-16 76.2-2A74 74 0 0 1 27.8 96Z" fill={colors.farHill} />
        <Path d="M37.7 120C66 104 86 124 112 120s34-9 50.3 0A74 74 0 0 1 37.7 120Z" fill={colors.nearHill} />
        <Path d="M24 30l2.5 6.5L33 39l-6.5 2.5L24 48l-2.5-6.5L15 39l6.5-2.5Z" fill={colors.amber} />
        <Circle cx={186} cy={84} r={3} fill={colors.nearHill} />
        <Circle cx={13} cy={92} r={2.5} fill={colors.nearHill} />
        {illustrationSubjects[name](colors)}
      </Svg>
    </View>
  );
}
