import { range } from 'es-toolkit';

import { isNightPalette, PALETTES, type Palette } from './palettes';
import { drawCircle, getNoise, SCENE_HEIGHT, SCENE_WIDTH } from './paths';
import { SCENES, type Cover } from './sceneCatalog';
import type { Scene, SceneLayer } from './types';

const STARS: SceneLayer = {
  paths: range(48).map((index) =>
    drawCircle([index * 8.5, Math.round(getNoise(index) * 112), index % 5 === 0 ? 1 : 0.5]),
  ),
  fill: 'sun',
  opacity: 0.75,
};

function createSunLayers({ x, y, radius }: Scene['sun']): SceneLayer[] {
  return [
    { paths: [drawCircle([x, y, radius * 2.25])], fill: 'sun', opacity: 0.08 },
    { paths: [drawCircle([x, y, radius * 1.5])], fill: 'sun', opacity: 0.18 },
    { paths: [drawCircle([x, y, radius])], fill: 'sun' },
  ];
}

function renderGradient(id: string, stops: [offset: number, color: string][]): string {
  const stopElements = stops.map(([offset, color]) => `<stop offset="${offset}" stop-color="${color}"/>`);
  return `<defs><linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">${stopElements.join('')}</linearGradient></defs>`;
}

function renderLayer({ paths, fill, opacity = 1 }: SceneLayer, palette: Palette, gradientId: string): string {
  const attributes = `d="${paths.join('')}" fill-opacity="${opacity}"`;
  if (typeof fill === 'string') return `<path ${attributes} fill="${palette[fill]}"/>`;

  const gradient = renderGradient(gradientId, [
    [0, palette[fill[0]]],
    [1, palette[fill[1]]],
  ]);
  return `${gradient}<path ${attributes} fill="url(#${gradientId})"/>`;
}

/** Returns an SVG document that covers its container. `idPrefix` must be unique among the scenes of one page. */
export function renderSceneSvg({ sceneName, paletteName }: Cover, idPrefix = 'cover'): string {
  const scene = SCENES[sceneName];
  const palette = PALETTES[paletteName];
  const layers = [
    ...(isNightPalette(paletteName) ? [STARS] : []),
    ...createSunLayers(scene.sun),
    ...scene.layers,
  ];

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}" preserveAspectRatio="xMidYMid slice">`,
    renderGradient(`${idPrefix}-sky`, [
      [0, palette.skyTop],
      [0.36, palette.skyMiddle],
      [0.62, palette.horizon],
    ]),
    `<rect width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}" fill="url(#${idPrefix}-sky)"/>`,
    ...layers.map((layer, index) => renderLayer(layer, palette, `${idPrefix}-${index}`)),
    '</svg>',
  ].join('');
}
