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
];

export const lisbonAlbum: SampleAlbumEntry[] = [
  { dayIndex: 0, author: 'Mia', photo: 'oldTown-lagoon', text: 'Roofs of Alfama' },
  { dayIndex: 0, author: 'Mia', photo: 'coast-lagoon', text: 'The river from the castle wall' },
];

export const atlasAlbum: SampleAlbumEntry[] = [
  { dayIndex: 1, author: 'Mia', photo: 'alpine-ocean', text: 'Top of the Tichka pass' },
  { dayIndex: 2, author: 'Mia', photo: 'desert-sunset', text: 'Last light near Skoura' },
  { dayIndex: 2, author: 'Mia', text: 'Next time: two nights in the gorge.' },
];
