import type { Place } from '@/api/types';
import type { IconName } from '@/theme/icons';

export const DESTINATION_PRESETS: Pick<Place, 'name' | 'label' | 'lat' | 'lon' | 'timeZone' | 'currency'>[] =
  [
    {
      name: 'Kyoto',
      label: 'Kyoto, Japan',
      lat: 35.0211,
      lon: 135.7538,
      timeZone: 'Asia/Tokyo',
      currency: 'JPY',
    },
    {
      name: 'Lisbon',
      label: 'Lisbon, Portugal',
      lat: 38.7251,
      lon: -9.1498,
      timeZone: 'Europe/Lisbon',
      currency: 'EUR',
    },
    {
      name: 'Paris',
      label: 'Paris, France',
      lat: 48.8534,
      lon: 2.3488,
      timeZone: 'Europe/Paris',
      currency: 'EUR',
    },
    {
      name: 'New York',
      label: 'New York, United States',
      lat: 40.7143,
      lon: -74.006,
      timeZone: 'America/New_York',
      currency: 'USD',
    },
    {
      name: 'Bangkok',
      label: 'Bangkok, Thailand',
      lat: 13.754,
      lon: 100.5014,
      timeZone: 'Asia/Bangkok',
      currency: 'THB',
    },
  ];

export const INTERESTS = [
  { name: 'food', icon: 'noodles' },
  { name: 'history', icon: 'bank-outline' },
  { name: 'nature', icon: 'pine-tree' },
  { name: 'art', icon: 'palette-outline' },
  { name: 'shopping', icon: 'shopping-outline' },
  { name: 'kids', icon: 'teddy-bear' },
] as const satisfies { name: string; icon: IconName }[];

export const PACES = ['relaxed', 'normal', 'packed'] as const;
