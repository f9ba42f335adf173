import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { fontFamilies, type FontWeight, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

export const MAX_FONT_SCALE = 2;

/** Titles grow less than body text, as in both platforms' own type scales. */
const MAX_TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.6 };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Gives all digits one width, for times and money. */
  isTabular?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
