import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { IconTile, type IconTileProps } from '@/components/core/IconTile';
import { Touchable } from '@/components/core/Touchable';
import { doneStyle, getItemStyle } from '@/theme/icons';

interface DoneToggleProps extends Pick<IconTileProps, 'size' | 'shape'> {
  item: Item;
  onToggle: () => void;
}

/** An item's icon, which becomes a check mark once the item is done. */
export function DoneToggle({ item, onToggle, ...tileProps }: DoneToggleProps): ReactElement {
  const { t } = useTranslation('timeline');
  return (
    <Touchable
      role="checkbox"
      aria-label={t('item.doneToggle', { title: item.title })}
      aria-checked={item.done}
      hitSlop={8}
      onPress={onToggle}
    >
      <IconTile {...(item.done ? doneStyle : getItemStyle(item))} {...tileProps} />
    </Touchable>
  );
}
