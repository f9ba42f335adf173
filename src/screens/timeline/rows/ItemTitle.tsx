import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '@/api/types';
import { Text, type TextProps } from '@/components/core/Text';

/** Is struck through once the item is done. */
export function ItemTitle({ item, style, ...textProps }: TextProps & { item: Item }): ReactElement {
  return (
    <Text
      color={item.done ? 'textMuted' : 'text'}
      numberOfLines={2}
      style={[item.done && styles.done, style]}
      {...textProps}
    >
      {item.title}
    </Text>
  );
}

const styles = StyleSheet.create({ done: { textDecorationLine: 'line-through' } });
