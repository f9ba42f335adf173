import { selectCover } from './selectCover';

describe('selectCover', () => {
  it.each([
    ['Kyoto, Japan', 35.02, 135.75, 'temple'],
    ['Tokyo, Japan', 35.69, 139.69, 'skyline'],
    ['São Paulo, Brazil', -23.55, -46.64, 'skyline'],
    ['Innsbruck, Austria', 47.26, 11.39, 'alpine'],
    ['Kraków, Poland', 50.06, 19.94, 'oldTown'],
    ['Ubud, Indonesia', -8.51, 115.27, 'island'],
    [' amalfi COAST', null, null, 'coast'],
    ['Grandma’s house', null, null, 'hills'],
  ])('selects a scene that suits %s', (destination, destLat, destLon, expectedSceneName) => {
    expect(selectCover({ id: 'a', destination, destLat, destLon }).sceneName).toBe(expectedSceneName);
  });

  it('varies the palette with the trip ID', () => {
    const trips = ['a', 'b'].map((id) => ({ id, destination: 'Bali', destLat: null, destLon: null }));

    expect(trips.map((trip) => selectCover(trip).paletteName)).toEqual(['sunset', 'lagoon']);
  });

  it('keeps the scene and changes the palette at night', () => {
    const trip = { id: 'a', destination: 'Kyoto', destLat: null, destLon: null };

    expect(selectCover(trip, true)).toEqual({ sceneName: 'temple', paletteName: 'night' });
  });
});
