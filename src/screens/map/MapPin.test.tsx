import { getPinFrame } from './MapPin';

const LONG_LABEL = 'A label of more than the maximum width';

it.each([
  ['below', { width: 140, height: 66, anchor: { x: 70, y: 22 } }],
  ['left', { width: 186, height: 44, anchor: { x: 164, y: 22 } }],
  ['aboveRight', { width: 140, height: 66, anchor: { x: 22, y: 44 } }],
] as const)('anchors a marker with labelSide %s at the centre of its pin', (labelSide, expected) => {
  expect(getPinFrame({ label: LONG_LABEL, labelSide })).toEqual(expected);
});
