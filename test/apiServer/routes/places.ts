import type { Place } from '@/api/types';

import { defineRoute } from '../defineRoute';

const JAPAN = { countryCode: 'JP', timeZone: 'Asia/Tokyo', currency: 'JPY', language: 'ja' };
const GERMANY = { countryCode: 'DE', timeZone: 'Europe/Berlin', currency: 'EUR', language: 'de' };

const PLACES: Place[] = [
  { id: '1', kind: 'city', name: 'Kyoto', label: 'Kyoto, Japan', lat: 35.02, lon: 135.75, ...JAPAN },
  { id: '2', kind: 'city', name: 'Fukuoka', label: 'Fukuoka, Japan', lat: 33.6, lon: 130.42, ...JAPAN },
  {
    id: '3',
    kind: 'airport',
    name: 'Frankfurt Airport',
    label: 'Frankfurt Airport (FRA), Germany',
    lat: 50.03,
    lon: 8.56,
    ...GERMANY,
  },
];

export const placeRoutes = [
  defineRoute('get', '/places', ({ query: { query = '' } }) => ({
    data: PLACES.filter(({ label }) => label.toLowerCase().startsWith(query.toLowerCase())),
    nextCursor: null,
  })),
];
