import { kyotoAlbum } from './albums.js';
import { kyotoDays } from './kyotoDays.js';
import type { SampleTrip } from './types.js';

/** An upcoming, shared trip that starts on the next April 5. */
export const kyotoTrip: SampleTrip = {
  fields: {
    id: '5a3b1e00-0000-4000-8000-000000000101',
    title: 'Kyoto in spring',
    destination: 'Kyoto, Japan',
    destLat: 35.0211,
    destLon: 135.7538,
    timeZone: 'Asia/Tokyo',
    currency: 'JPY',
    partySize: 3,
    budgetMinor: 220_000,
    createdByAi: true,
  },
  getStartDate(today) {
    const startDate = today.set({ month: 4, day: 5 });
    return startDate > today ? startDate : startDate.plus({ years: 1 });
  },
  members: ['Jonas', 'Sora'],
  days: kyotoDays,
  album: kyotoAlbum,
  costLines: [
    { label: 'eSIMs', amountMinor: 2_610 },
    { label: 'Transit card deposits', amountMinor: 1_500, dayIndex: 0 },
    { label: 'Luggage lockers', amountMinor: 1_500, dayIndex: 6 },
  ],
  todos: [{ text: 'Get cash for temples' }, { text: 'Renew passports', done: true }],
  phrases: [
    { source: 'The bill, please', target: 'お会計お願いします', transliteration: 'o-kaikei onegai shimasu' },
    { source: 'Where is the station?', target: '駅はどこですか', transliteration: 'eki wa doko desu ka' },
    { source: 'I have a reservation', target: '予約しています', transliteration: 'yoyaku shite imasu' },
    { source: 'Can I pay by card?', target: 'カードは使えますか', transliteration: 'kādo wa tsukaemasu ka' },
    { source: 'Thank you', target: 'ありがとうございます', transliteration: 'arigatō gozaimasu' },
  ].map((phrase) => ({ ...phrase, lang: 'ja' })),
};
