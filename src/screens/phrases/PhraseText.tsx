import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/core/Text';
import { fontFamilies } from '@/theme/typography';

/** Latin letters, their accents and punctuation. */
const LATIN_TEXT_PATTERN = /^[\s\u0020-\u024F\u1E00-\u1EFF\u2010-\u2027]*$/;

/** Sets a Latin phrase in the app's font, and any other script in the system's. */
export function PhraseText({
  children,
  ...textProps
}: Omit<TextProps, 'style'> & { children: string }): ReactElement {
  return (
    <Text style={LATIN_TEXT_PATTERN.test(children) && styles.latin} {...textProps}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ latin: { fontFamily: fontFamilies.bold, fontWeight: 'normal' } });
