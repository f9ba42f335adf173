import type { ReactElement } from 'react';

import type { ItemKind } from '@/api/types';
import { kindStyles } from '@/theme/icons';

import { IconTile, type IconTileProps } from './IconTile';

interface KindIconProps extends Pick<IconTileProps, 'size' | 'shape'> {
  kind: ItemKind;
}

export function KindIcon({ kind, ...tileProps }: KindIconProps): ReactElement {
  return <IconTile {...kindStyles[kind]} {...tileProps} />;
}
