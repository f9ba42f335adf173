import type { ReactElement } from 'react';

import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  color?: 'primary' | 'success';
}

/** The indicator of a checkbox. The pressable row around it carries the role and state. */
export function CheckMark({ isChecked, color = 'primary' }: CheckMarkProps): ReactElement {
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      size={24}
      color={isChecked ? color : 'outline'}
    />
  );
}
