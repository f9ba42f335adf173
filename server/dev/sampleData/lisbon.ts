import { lisbonAlbum } from './albums.js';
import type { SampleTrip } from './types.js';

/** An ongoing trip: today is its second day, which has a rain plan. */
export const lisbonTrip: SampleTrip = {
  fields: {
    id: '5a3b1e00-0000-4000-8000-000000000102',
    title: 'Lisbon weekend',
    destination: 'Lisbon, Portugal',
    destLat: 38.7251,
    destLon: -9.1498,
    timeZone: 'Europe/Lisbon',
    currency: 'EUR',
    partySize: 2,
    budgetMinor: 70_000,
  },
  getStartDate: (today) => today.minus({ days: 1 }),
  members: [],
  // prettier-ignore
  days: [
    [
      { start: '09:05', end: '11:45', kind: 'transport', title: 'Flight to Lisbon', costMinor: 21_800, place: ['Lisbon Airport (LIS)', 38.7742, -9.1342],
        timeZone: 'Europe/Berlin', endTimeZone: 'Europe/Lisbon', reservationCode: 'LS4K9D' },
      { start: '14:00', end: '11:00', nights: 2, kind: 'stay', title: 'Guesthouse in Alfama', costMinor: 19_600, place: ['Alfama', 38.7118, -9.1297], reservationCode: 'ALF-2291' },
      { start: '16:00', end: '18:00', kind: 'sight', title: 'São Jorge Castle', costMinor: 3_000, place: ['Castelo de São Jorge', 38.7139, -9.1335] },
      { start: '20:00', end: '21:30', kind: 'meal', title: 'Grilled sardines', costMinor: 3_850, place: ['Largo de São Miguel', 38.7112, -9.1291] },
    ],
    [
      { start: '09:00', end: '09:35', kind: 'transport', title: 'Tram 15 to Belém', costMinor: 620, place: ['Praça da Figueira', 38.7137, -9.1379] },
      { start: '09:45', end: '10:15', kind: 'meal', title: 'Custard tarts and coffee', costMinor: 880, place: ['Rua de Belém', 38.6975, -9.2032] },
      { label: 'Late morning', options: [
        { name: 'Riverfront', tag: 'main', isChosen: true, items: [
          { start: '10:30', end: '11:15', kind: 'sight', title: 'Monument to the Discoveries', costMinor: 0, place: ['Padrão dos Descobrimentos', 38.6936, -9.2057] },
          { start: '11:30', end: '12:45', kind: 'sight', title: 'Belém Tower', costMinor: 3_000, place: ['Torre de Belém', 38.6916, -9.216] },
        ] },
        { name: 'Under a roof', tag: 'rain', items: [
          { start: '10:30', end: '12:45', kind: 'sight', title: 'Jerónimos Monastery', costMinor: 3_600, place: ['Mosteiro dos Jerónimos', 38.6979, -9.2067] },
        ] },
      ] },
      { label: 'Afternoon', options: [
        { name: 'Viewpoints', tag: 'main', isChosen: true, items: [
          { start: '15:30', end: '18:00', kind: 'sight', title: 'Walk up to Graça', costMinor: 0, place: ['Miradouro da Graça', 38.7163, -9.1315] },
        ] },
        { name: 'Aquarium', tag: 'rain', items: [
          { start: '15:00', end: '18:00', kind: 'sight', title: 'Oceanário', costMinor: 5_000, place: ['Oceanário de Lisboa', 38.7635, -9.0937], links: ['https://www.oceanario.pt/en/'] },
        ] },
        { name: 'Bookshops', tag: 'backup', items: [
          { start: '15:30', end: '17:30', kind: 'other', title: 'Browse in Chiado', costMinor: 0, place: ['Chiado', 38.7107, -9.1413] },
        ] },
      ] },
      { start: '20:30', end: '23:00', kind: 'meal', title: 'Dinner with fado', costMinor: 7_000, place: ['Rua dos Remédios', 38.7121, -9.1267], reservationCode: 'FADO-2030' },
    ],
    [
      { start: '11:30', end: '13:00', kind: 'meal', title: 'Lunch at the market', costMinor: 3_200, place: ['Mercado da Ribeira', 38.7069, -9.1457] },
      { start: '16:20', end: '20:50', kind: 'transport', title: 'Flight home', costMinor: 0, place: ['Lisbon Airport (LIS)', 38.7742, -9.1342],
        endTimeZone: 'Europe/Berlin', reservationCode: 'LS4K9D', notes: 'Paid with the outbound flight.', todo: { text: 'Check in for the flight home' } },
    ],
  ],
  album: lisbonAlbum,
  costLines: [{ label: 'City tax', amountMinor: 1_300, dayIndex: 2 }],
  todos: [{ text: 'Post the postcards' }],
  phrases: [
    { source: 'Two coffees, please', target: 'Dois cafés, por favor', lang: 'pt' },
    { source: 'Does this tram go to Belém?', target: 'Este elétrico vai para Belém?', lang: 'pt' },
  ],
};
