import type { SamplePlace, SampleTrip } from './types.js';

const KANSAI_AIRPORT: SamplePlace = ['Kansai Airport (KIX)', 34.4347, 135.2441];
const KYOTO_STATION: SamplePlace = ['Kyoto Station', 34.9858, 135.7588];
const INN: SamplePlace = ['Higashiyama', 34.9958, 135.7702];

// One line per item reads like the itinerary it describes.
// prettier-ignore
export const kyotoDays: SampleTrip['days'] = [
  [
    { start: '08:25', end: '15:35', kind: 'transport', title: 'Flight to Osaka', costMinor: 38_400, place: KANSAI_AIRPORT,
      timeZone: 'Asia/Singapore', endTimeZone: 'Asia/Tokyo', reservationCode: 'QX7L2P', notes: 'Seats 41 A–C',
      links: ['https://airline.example.com/check-in'], todo: { text: 'Check in online' } },
    { start: '16:45', end: '18:05', kind: 'transport', title: 'Haruka express to Kyoto', costMinor: 6_600, place: KYOTO_STATION,
      links: ['https://www.westjr.co.jp/global/en/'] },
    { start: '18:30', end: '10:00', nights: 6, kind: 'stay', title: 'Machiya inn', costMinor: 54_000, place: INN,
      reservationCode: 'MCH-48213', notes: 'The key box is left of the lantern. Quiet hours start at 22:00.',
      links: ['https://inn.example.com/booking'] },
    { start: '19:30', end: '20:30', kind: 'meal', title: 'Udon near the inn', costMinor: 3_600, place: ['Gojō-dōri', 34.9957, 135.7735] },
  ],
  [
    { start: '08:40', end: '09:00', kind: 'transport', title: 'Train to Arashiyama', costMinor: 720, place: ['Saga-Arashiyama Station', 35.0188, 135.6813] },
    { label: 'Morning', options: [
      { name: 'Gardens', tag: 'main', isChosen: true, voters: ['Mia', 'Jonas'], items: [
        { start: '09:15', end: '10:15', kind: 'sight', title: 'Bamboo grove', costMinor: 0, place: ['Arashiyama Bamboo Grove', 35.0172, 135.6713],
          notes: 'Quietest before ten. Walk up to the top gate first.', photos: ['forest-lagoon'] },
        { start: '10:30', end: '12:00', kind: 'sight', title: 'Tenryū-ji garden', costMinor: 1_500, place: ['Tenryū-ji', 35.0156, 135.6748],
          links: ['https://www.tenryuji.com/en/'] },
      ] },
      { name: 'If it rains', tag: 'rain', source: 'ai_rain', voters: ['Sora'], notes: 'Both are indoors, three minutes apart.', items: [
        { start: '09:30', end: '10:50', kind: 'sight', title: 'Fukuda Art Museum', costMinor: 4_500, place: ['Fukuda Art Museum', 35.0138, 135.6763],
          links: ['https://fukuda-art-museum.jp/en/'] },
        { start: '11:00', end: '12:00', kind: 'meal', title: 'Tea house', costMinor: 2_400, place: ['Nagatsuji-dōri', 35.0156, 135.6769] },
      ] },
      { name: 'Slow start', tag: 'slower', source: 'ai_slow', items: [
        { start: '10:30', end: '12:00', kind: 'sight', title: 'Riverside stroll', costMinor: 0, place: ['Kameyama Park', 35.0143, 135.6712] },
      ] },
    ] },
    { start: '12:30', end: '13:30', kind: 'meal', title: 'Tofu lunch by the river', costMinor: 10_800, place: ['Katsura riverside', 35.0133, 135.6741],
      reservationCode: 'TOFU-1230', links: ['https://tofu.example.com/menu'], photos: ['hills-sunset', 'alpine-ocean'],
      todo: { text: 'Reserve the tofu lunch', done: true } },
    { start: '14:30', end: '15:30', kind: 'sight', title: 'Togetsukyō bridge', costMinor: 0, place: ['Togetsukyō', 35.0126, 135.6778] },
  ],
  [
    { start: '15:00', end: '17:00', kind: 'sight', title: 'Kiyomizu-dera', costMinor: 1_500, place: ['Kiyomizu-dera', 34.9949, 135.785], photos: ['forest-ocean'] },
    { label: 'Dinner', options: [
      { name: 'Ramen', voters: ['Sora'], items: [
        { start: '18:30', end: '19:30', kind: 'meal', title: 'Ramen in Gion', costMinor: 3_900, place: ['Gion', 35.0037, 135.7751] },
      ] },
      { name: 'Kaiseki', notes: 'Needs a booking two days ahead.', items: [
        { start: '18:30', end: '20:45', kind: 'meal', title: 'Kaiseki dinner', costMinor: 16_500, place: ['Hanamikōji', 35.0019, 135.7749],
          notes: 'Nine courses. Ask for the menu without shellfish.', todo: { text: 'Book the kaiseki table' } },
      ] },
    ] },
    { start: '21:00', kind: 'transport', title: 'Taxi to the inn', costMinor: 1_500 },
  ],
  [
    { start: '08:30', end: '09:15', kind: 'transport', title: 'Train to Nara', costMinor: 2_160, place: KYOTO_STATION },
    { start: '09:45', end: '11:00', kind: 'sight', title: 'Deer park', costMinor: 600, place: ['Nara Park', 34.6851, 135.843] },
    { start: '11:15', end: '12:30', kind: 'sight', title: 'Tōdai-ji', costMinor: 2_400, place: ['Tōdai-ji', 34.689, 135.8398],
      links: ['https://www.todaiji.or.jp/en/'], photos: ['temple-lagoon', 'hills-mint', 'forest-sunset'] },
    { start: '13:00', kind: 'meal', title: 'Lunch in Naramachi', place: ['Naramachi', 34.6775, 135.8303] },
    { start: '14:30', end: '16:00', kind: 'sight', title: 'Isuien garden', costMinor: 2_400, place: ['Isuien', 34.6859, 135.8373] },
    { start: '17:10', end: '17:55', kind: 'transport', title: 'Train to Kyoto', costMinor: 2_160, place: ['Nara Station', 34.6808, 135.8189] },
  ],
  [
    { start: '09:00', end: '11:00', kind: 'sight', title: 'Nijō Castle', costMinor: 3_900, place: ['Nijō Castle', 35.0142, 135.7482] },
    { start: '11:30', end: '13:00', kind: 'meal', title: 'Nishiki Market tasting', costMinor: 4_500, place: ['Nishiki Market', 35.005, 135.7649], reservationCode: 'NSK-907' },
    { start: '13:30', end: '13:55', kind: 'transport', title: 'Taxi to Ginkaku-ji', costMinor: 2_100, place: ['Ginkaku-ji', 35.027, 135.7982] },
    { start: '14:00', end: '15:00', kind: 'sight', title: 'Rickshaw ride', costMinor: 6_000, place: ['Philosopher’s Path', 35.0214, 135.7943] },
    { start: '15:30', end: '16:45', kind: 'other', title: 'Tea ceremony', costMinor: 6_000, place: ['Nanzen-ji', 35.0114, 135.7925], notes: 'Bring white socks.' },
    { start: '18:00', end: '20:00', kind: 'meal', title: 'Yakitori in Pontochō', costMinor: 7_800, place: ['Pontochō', 35.0062, 135.7711], reservationCode: 'PNT-1800' },
  ],
  [
    { start: '07:10', end: '07:25', kind: 'transport', title: 'Train to Fushimi', costMinor: 450, place: ['Fushimi-Inari Station', 34.9688, 135.7692] },
    { start: '07:30', end: '10:30', kind: 'sight', title: 'Fushimi Inari gates', costMinor: 0, place: ['Fushimi Inari Taisha', 34.9671, 135.7727],
      notes: 'About two hours to the summit and back. Take water.' },
    { start: '11:00', end: '12:00', kind: 'sight', title: 'Sake museum', costMinor: 1_800, place: ['Fushimi sake district', 34.9291, 135.7616] },
    { start: '12:15', end: '13:15', kind: 'meal', title: 'Soba lunch', costMinor: 3_300 },
    { start: '15:00', end: '16:30', kind: 'sight', title: 'Golden Pavilion', costMinor: 1_500, place: ['Kinkaku-ji', 35.0394, 135.7292] },
    { kind: 'other', title: 'Shop for souvenirs' },
  ],
  [
    { start: '10:30', end: '12:00', kind: 'sight', title: 'Tō-ji pagoda', costMinor: 2_400, place: ['Tō-ji', 34.9806, 135.7478] },
    { start: '13:00', end: '14:20', kind: 'transport', title: 'Haruka express to the airport', costMinor: 6_600, place: KYOTO_STATION },
    { start: '17:00', end: '22:40', kind: 'transport', title: 'Flight to Singapore', costMinor: 0, place: KANSAI_AIRPORT,
      endTimeZone: 'Asia/Singapore', reservationCode: 'QX7L2P', notes: 'Paid with the outbound flight.' },
  ],
];
