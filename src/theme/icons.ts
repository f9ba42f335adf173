import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Item, ItemKind, Notification, OptionTag } from '@/api/types';
import { inferTransportMode, type TransportMode } from '@/domain/timeline/transportModes';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An icon and the fill behind it. The fill is the same in both appearances and carries `onImage` content. */
export interface CategoryStyle {
  icon: IconName;
  color: string;
}

export const kindStyles: Record<ItemKind, CategoryStyle> = {
  sight: { icon: 'camera', color: '#0E7490' },
  meal: { icon: 'silverware-fork-knife', color: '#C2410C' },
  transport: { icon: 'train', color: '#4F46E5' },
  stay: { icon: 'bed', color: '#9333EA' },
  other: { icon: 'star-four-points', color: '#57534E' },
};

const transportIcons: Record<TransportMode, IconName> = {
  flight: 'airplane',
  train: 'train',
  bus: 'bus',
  car: 'car',
  ferry: 'ferry',
  walk: 'walk',
  bicycle: 'bike',
};

export function getItemStyle({ kind, title }: Pick<Item, 'kind' | 'title'>): CategoryStyle {
  if (kind !== 'transport') return kindStyles[kind];
  return { ...kindStyles.transport, icon: transportIcons[inferTransportMode(title)] };
}

export const tagStyles: Record<OptionTag, CategoryStyle> = {
  main: { icon: 'flag-variant', color: '#57534E' },
  backup: { icon: 'lifebuoy', color: '#0E7490' },
  rain: { icon: 'weather-pouring', color: '#2563EB' },
  slower: { icon: 'tortoise', color: '#7C3AED' },
  cheaper: { icon: 'piggy-bank-outline', color: '#047857' },
  quiet: { icon: 'leaf', color: '#B45309' },
};

/** The plans that "Switch plan" offers. */
export const planStyles = {
  ...tagStyles,
  cheapest: { icon: 'tag-arrow-down', color: '#4D7C0F' },
  mostVoted: { icon: 'heart', color: '#BE123C' },
} satisfies Record<string, CategoryStyle>;

export const doneStyle: CategoryStyle = { icon: 'check-bold', color: '#047857' };

export const notificationStyles: Record<Notification['type'], CategoryStyle> = {
  member_joined: { icon: 'account-plus', color: '#7C3AED' },
  plan_changed: { icon: 'pencil', color: '#2563EB' },
  option_chosen: { icon: 'check-bold', color: '#047857' },
  vote_cast: { icon: 'heart', color: '#E11D48' },
  photo_added: { icon: 'image', color: '#0E7490' },
  comment_added: { icon: 'comment', color: '#B45309' },
  draft_ready: { icon: 'creation', color: '#2563EB' },
  draft_failed: { icon: 'alert', color: '#B91C1C' },
};

export const branchStyle: CategoryStyle = { icon: 'source-branch', color: '#2563EB' };

export const albumStyle: CategoryStyle = { icon: 'image-multiple', color: '#BE185D' };

export const extraCostStyle: CategoryStyle = { icon: 'receipt-text-outline', color: '#047857' };
