import { useState } from 'react';

import type { BranchNode } from '@/domain/timeline/types';

import type { FocusTarget } from '../types';

/** Returns the index of the option in view. It follows a swipe, a new `focus` and a new choice. */
export function useVisibleOption(
  node: BranchNode,
  focus: FocusTarget | null,
): [number, (index: number) => void] {
  const chosenOptionId = node.chosenOption?.id;
  const [visibleOptionId, setVisibleOptionId] = useState(focus?.optionId ?? chosenOptionId);
  const [previous, setPrevious] = useState({ focus, chosenOptionId });

  if (focus !== previous.focus || chosenOptionId !== previous.chosenOptionId) {
    setPrevious({ focus, chosenOptionId });
    const requestedOptionId = focus === previous.focus ? chosenOptionId : focus?.optionId;
    if (requestedOptionId) setVisibleOptionId(requestedOptionId);
  }

  const visibleIndex = Math.max(
    node.options.findIndex(({ id }) => id === visibleOptionId),
    0,
  );
  return [visibleIndex, (index) => setVisibleOptionId(node.options[index]?.id)];
}
