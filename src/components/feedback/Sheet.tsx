import type { ReactElement } from 'react';

import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/** A bottom sheet. Its content mounts each time it opens; it also animates out if the caller unmounts it. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement | null {
  if (!isVisible) return null;
  return (
    <Overlay onBack={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
