import type { Item } from '@/api/types';

/** Returns the item's place name, unless its title already contains it. */
export function findUnstatedPlaceName({ title, placeName }: Item): string | null {
  return title.includes(placeName ?? '') ? null : placeName;
}
