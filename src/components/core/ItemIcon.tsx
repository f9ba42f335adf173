import type { ReactElement } from 'react';

import type { Item } from '@/api/types';
import { getItemStyle } from '@/theme/icons';

import { IconTile, type IconTileProps } from './IconTile';

interface ItemIconProps extends Pick<IconTileProps, 'size' | 'shape'> {
  item: Item;
}

export function ItemIcon({ item, ...tileProps }: ItemIconProps): ReactElement {
  return <IconTile {...getItemStyle(item)} {...tileProps} />;
}
