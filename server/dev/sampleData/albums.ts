import type { SampleAlbumEntry } from './types.js';

export const kyotoAlbum: SampleAlbumEntry[] = [
  {
    dayIndex: 1,
    author: 'Jonas',
    photo: 'forest-mint',
    text: 'Hills behind the bamboo grove',
    comments: [
      ['Sora', 'That light! What time was this?'],
      ['Jonas', 'Just after nine.'],
      ['Mia', 'This one goes on the wall.'],
    ],
  },
  { dayIndex: 1, author: 'Mia', photo: 'hills-dusk', text: 'Dusk over Arashiyama' },
  {
    dayIndex: 1,
    author: 'Sora',
    place: ['Tea house by the bridge', 35.0135, 135.6779],
    text: 'Ask for the window seat.',
  },
  { dayIndex: 1, author: 'Sora', photo: 'temple-mint', text: 'Tenryū-ji from the pond' },
  { dayIndex: 1, author: 'Mia', text: 'The grove was empty before ten. Worth the early train.' },
  { dayIndex: 2, author: 'Jonas', photo: 'temple-sunset', text: 'Kiyomizu-dera at closing time' },
  {
    dayIndex: 2,
    author: 'Sora',
    photo: 'temple-night',
    comments: [['Mia', 'Was this on the way to dinner?']],
  },
  { dayIndex: 2, author: 'Jonas', photo: 'skyline-moonlight', text: 'The city from the taxi' },
  { dayIndex: 3, author: 'Sora', text: 'Buy the deer crackers last. They can smell them through a bag.' },
  { dayIndex: 3, author: 'Mia', photo: 'hills-ocean', text: 'From the train window' },
];

export const lisbonAlbum: SampleAlbumEntry[] = [
  { dayIndex: 0, author: 'Mia', photo: 'oldTown-lagoon', text: 'Roofs of Alfama' },
  { dayIndex: 0, author: 'Mia', photo: 'coast-lagoon', text: 'The river from the castle wall' },
];

export const atlasAlbum: SampleAlbumEntry[] = [
  {
    dayIndex: 0,
    author: 'Jonas',
    photo: 'oldTown-sunset',
    text: 'The medina from our roof',
    comments: [['Mia', 'Ten minutes before we got completely lost.']],
  },
  {
    dayIndex: 0,
    author: 'Mia',
    place: ['Orange juice stall', 31.6258, -7.9891],
    text: 'The one with the green awning.',
  },
  {
    dayIndex: 1,
    author: 'Mia',
    photo: 'alpine-ocean',
    text: 'Top of the Tichka pass',
    comments: [
      ['Jonas', 'I stopped counting hairpins at ninety.'],
      ['Mia', 'And I did all of the driving.'],
    ],
  },
  { dayIndex: 1, author: 'Jonas', place: ['Terrace facing the ksar', 31.0445, -7.1297] },
  { dayIndex: 1, author: 'Mia', photo: 'desert-sunset', text: 'Last light near Skoura' },
  { dayIndex: 2, author: 'Jonas', photo: 'canyon-dusk', text: 'Leaving the Dadès Gorge' },
  {
    dayIndex: 2,
    author: 'Mia',
    text: 'Next time: two nights in the gorge.',
    comments: [['Jonas', 'Three.']],
  },
  { dayIndex: 2, author: 'Jonas', photo: 'desert-night', text: 'Stars after the tagine' },
];
