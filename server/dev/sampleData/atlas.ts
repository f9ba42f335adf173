import { atlasAlbum } from './albums.js';
import type { SampleTrip } from './types.js';

/** A past trip. */
export const atlasTrip: SampleTrip = {
  fields: {
    id: '5a3b1e00-0000-4000-8000-000000000103',
    title: 'Atlas road trip',
    destination: 'Morocco',
    destLat: 31.6342,
    destLon: -7.9999,
    timeZone: 'Africa/Casablanca',
    currency: 'MAD',
    partySize: 2,
  },
  getStartDate: (today) => today.minus({ days: 99 }),
  members: ['Jonas'],
  // prettier-ignore
  days: [
    [
      { start: '14:00', end: '08:00', nights: 1, kind: 'stay', title: 'Riad in the medina', costMinor: 85_000, place: ['Marrakesh medina', 31.6315, -7.9868] },
      { start: '18:30', end: '21:00', kind: 'meal', title: 'Night market', costMinor: 18_000, place: ['Jemaa el-Fnaa', 31.6258, -7.9891] },
    ],
    [
      { start: '08:30', end: '12:30', kind: 'transport', title: 'Drive over the Tichka pass', costMinor: 35_000, place: ['Tizi n’Tichka', 31.2858, -7.3808] },
      { start: '14:00', end: '16:30', kind: 'sight', title: 'Aït Benhaddou', costMinor: 4_000, place: ['Aït Benhaddou', 31.047, -7.1319] },
      { start: '18:00', end: '09:00', nights: 2, kind: 'stay', title: 'Kasbah in the palm grove', costMinor: 140_000, place: ['Skoura', 31.0606, -6.5553] },
    ],
    [
      { label: 'Day out', options: [
        { name: 'Gorge', tag: 'main', isChosen: true, voters: ['Mia', 'Jonas'], items: [
          { start: '10:30', end: '15:00', kind: 'sight', title: 'Hike in the Dadès Gorge', costMinor: 40_000, place: ['Dadès Gorge', 31.5242, -5.9297] },
        ] },
        { name: 'Oasis', tag: 'slower', items: [
          { start: '11:00', end: '13:00', kind: 'sight', title: 'Kasbah Amridil', costMinor: 8_000, place: ['Kasbah Amridil', 31.0464, -6.5811] },
        ] },
      ] },
      { start: '19:30', end: '21:00', kind: 'meal', title: 'Tagine on the roof', costMinor: 26_000 },
    ],
    [{ start: '09:30', end: '14:30', kind: 'transport', title: 'Drive back to Marrakesh', costMinor: 38_000, place: ['Marrakesh Airport (RAK)', 31.6069, -8.0363] }],
  ],
  album: atlasAlbum,
  costLines: [{ label: 'Rental car', amountMinor: 128_000 }],
  todos: [{ text: 'Return the car with a full tank', done: true }],
  phrases: [{ source: 'Thank you', target: 'شكرا', transliteration: 'shukran', lang: 'ar' }],
};
