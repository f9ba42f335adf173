import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Item } from '@/api/types';
import { IconButton } from '@/components/core/IconButton';

interface ItemMenuButtonProps {
  item: Item;
  onPress: () => void;
  /** The offsets from the edges of the row. */
  style: StyleProp<ViewStyle>;
}

export function ItemMenuButton({ item, onPress, style }: ItemMenuButtonProps): ReactElement {
  const { t } = useTranslation('timeline');
  return (
    <IconButton
      icon="dots-horizontal"
      label={t('actionsFor', { title: item.title })}
      variant="plain"
      size="small"
      color="outline"
      onPress={onPress}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({ button: { position: 'absolute' } });
