import type GeoJSONVT from 'geojson-vt';
import sharp from 'sharp';

import { TILE_SIZE } from '@/domain/map/projection';
import type { Tile } from '@/domain/map/tilePack';
import type { MapColors } from '@/theme/mapColors';

import type { LayerName } from './naturalEarth';

/** The width of a tile in the coordinates that geojson-vt returns. */
export const TILE_EXTENT = 4096;
const PIXEL = TILE_EXTENT / TILE_SIZE;
const MIN_ZOOM_BY_LAYER: Record<LayerName, number> = {
  land: 0,
  lakes: 1,
  countryBorders: 1,
  stateBorders: 3,
  rivers: 4,
};
/** Enough shades to smooth an edge. Fewer shades compress better. */
const PALETTE_SIZE = 16;

function getLayerAttributes({ land, water, border }: MapColors): Record<LayerName, string> {
  return {
    land: `fill="${land}"`,
    rivers: `stroke="${water}" stroke-width="${1.2 * PIXEL}"`,
    stateBorders: `stroke="${border}" stroke-width="${0.6 * PIXEL}"`,
    lakes: `fill="${water}"`,
    countryBorders: `stroke="${border}" stroke-width="${1.1 * PIXEL}"`,
  };
}

export function renderTileSvg(tileIndex: GeoJSONVT, { z, x, y }: Tile, colors: MapColors): string {
  const attributesByLayer = getLayerAttributes(colors);
  const paths = (tileIndex.getTile(z, x, y)?.features ?? [])
    .filter((feature) => z >= MIN_ZOOM_BY_LAYER[feature.id as LayerName])
    .map((feature) => {
      const pathData = feature.geometry.map((points) => `M${points.join(' ')}`).join('');
      return `<path ${attributesByLayer[feature.id as LayerName]} d="${pathData}"/>`;
    });
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}"
      viewBox="0 0 ${TILE_EXTENT} ${TILE_EXTENT}" fill="none" fill-rule="evenodd" stroke-linejoin="round">
      <rect width="100%" height="100%" fill="${colors.water}"/>${paths.join('')}
    </svg>`;
}

export async function encodeWebp(svg: string): Promise<Buffer> {
  const png = await sharp(Buffer.from(svg)).png({ colors: PALETTE_SIZE, dither: 0 }).toBuffer();
  return sharp(png).webp({ lossless: true }).toBuffer();
}
