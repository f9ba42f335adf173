import { parsePlaceText } from './parsePlaceText';

function expectLocation(text, lat, lon) {
  expect(parsePlaceText(text)).toMatchObject({ lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) });
}

it.each([
  '48.8584, 2.2945',
  '48.8584,2.2945',
  ' (48.8584 2.2945) ',
  '48,8584, 2,2945',
  '48,8584; 2,2945',
  '４８．８５８４，２．２９４５',
  '48.8584° N, 2.2945° E',
  '2.2945E 48.8584N',
  '48°51\'30.2"N 2°17\'40.2"E',
  '48° 51′ 30″ N, 2° 17′ 40″ E',
  "N 48° 51.504' E 2° 17.670'",
])('reads the coordinates %j', (text) => {
  expectLocation(text, 48.8584, 2.2945);
});

it.each(['-22.9519, -43.2105', '−22.9519 −43.2105', '22.9519° S, 43.2105° W'])(
  'reads %j as south and west',
  (text) => {
    expectLocation(text, -22.9519, -43.2105);
  },
);

it.each([
  'https://www.google.com/maps/place/Eiffel+Tower/@48.8,2.2,17z/data=!4m6!3m5!8m2!3d48.8584!4d2.2945',
  'https://www.google.com/maps/@48.8584,2.2945,15z',
  'google.com/maps/search/48.8584,+2.2945',
  'https://www.google.com/maps/search/?api=1&query=48.8584%2C2.2945',
  'https://maps.apple.com/?ll=48.8584,2.2945&q=Eiffel%20Tower',
  'https://maps.apple.com/place?coordinate=48.8584,2.2945&name=Eiffel%20Tower',
  'https://www.openstreetmap.org/?mlat=48.8584&mlon=2.2945#map=12/48.8/2.2',
  'https://www.openstreetmap.org/#map=17/48.8584/2.2945',
  'https://www.bing.com/maps?cp=48.8584%7E2.2945&lvl=16',
  'geo:48.8584,2.2945?z=16',
  'geo:0,0?q=48.8584,2.2945(Eiffel+Tower)',
])('reads the location of %s', (text) => {
  expectLocation(text, 48.8584, 2.2945);
});

it.each([
  ['https://www.google.com/maps/place/%E6%B5%85%E8%8D%89%E5%AF%BA/@35.7,139.7,17z', '浅草寺'],
  ['https://maps.apple.com/?ll=48.8,2.2&q=Tea%20%26%20Cake', 'Tea & Cake'],
  ['Eiffel Tower\nhttps://maps.google.com/?q=48.8,2.2', 'Eiffel Tower'],
  ['https://maps.google.com/?q=48.8,2.2', '48.8, 2.2'],
])('names the location in %j as %s', (text, expected) => {
  expect(parsePlaceText(text)).toMatchObject({ name: expected });
});

it.each(['Kyoto', '12 14', '12, 14', '221B Baker Street', '1-2-3 Asakusa', '4.5', '48.85,2'.repeat(3)])(
  'leaves %j as text',
  (text) => {
    expect(parsePlaceText(text)).toEqual({ type: 'text' });
  },
);

it.each([
  ['https://maps.app.goo.gl/abc123', 'linkWithoutCoordinates'],
  ['https://yandex.com/maps/?ll=37.6173,55.7558', 'linkWithoutCoordinates'],
  ['135.7681, 35.0116', 'coordinatesOutOfRange'],
])('rejects %s as %s', (text, error) => {
  expect(parsePlaceText(text)).toEqual({ type: 'error', error });
});
