import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

import { renderLogoSvg } from './renderLogoSvg';

interface LogoProps {
  size: number;
  color?: ColorName;
}

export function Logo({ size, color = 'primary' }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return <SvgXml aria-hidden xml={renderLogoSvg(colors[color], colors.accent)} width={size} height={size} />;
}
