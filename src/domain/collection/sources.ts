import type { AlbumEntry, Item } from '@/api/types';
import type { BranchOption } from '@/domain/timeline/nodes';
import type { Timeline, TimelineNode } from '@/domain/timeline/types';

import type { AlbumSource, ItemSource, Source } from './types';

function toItemSource(item: Item, branchOption: BranchOption | null): ItemSource {
  return { type: 'item', id: item.id, date: item.day, item, branchOption };
}

export function toAlbumSource(albumEntry: AlbumEntry): AlbumSource {
  return { type: 'album', id: albumEntry.id, date: albumEntry.day, albumEntry, branchOption: null };
}

/** Returns the item of an item node, or each option of a branch followed by its items. */
export function listNodeSources(node: TimelineNode): Source[] {
  if (node.type === 'item') return [toItemSource(node.item, null)];
  return node.options.flatMap((option): Source[] => {
    const branchOption = { node, option };
    return [
      { type: 'option', id: option.id, date: node.branch.day, branchOption },
      ...option.items.map((item) => toItemSource(item, branchOption)),
    ];
  });
}

/** Returns every item in timeline order, including those of unchosen options. */
export function listItemSources(timeline: Timeline): ItemSource[] {
  return timeline.days
    .flatMap((day) => day.nodes.flatMap(listNodeSources))
    .filter((source) => source.type === 'item');
}

/** Returns null for a source on the main line, in a chosen option or in the album. */
export function getUnchosenStatus({ branchOption }: Source): 'undecided' | 'notChosen' | null {
  if (!branchOption) return null;
  const { chosenOption } = branchOption.node;
  if (!chosenOption) return 'undecided';
  return chosenOption.id === branchOption.option.id ? null : 'notChosen';
}
