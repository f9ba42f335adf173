// Renders the bundled tile packs in assets/map from Natural Earth data.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { memoize } from 'es-toolkit';
import GeoJSONVT from 'geojson-vt';

import { encodeTilePack, listAllTiles, MAX_TILE_ZOOM } from '@/domain/map/tilePack';
import { mapColors, type MapColors } from '@/theme/mapColors';

import { loadLayers } from './mapTiles/naturalEarth';
import { encodeWebp, renderTileSvg, TILE_EXTENT } from './mapTiles/renderTile';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/map');

async function renderTilePack(tileIndex: GeoJSONVT, colors: MapColors): Promise<Uint8Array> {
  // Most tiles are open sea or featureless land. The same SVG yields the same buffer, which is packed once.
  const encodeWebpOnce = memoize(encodeWebp);
  const images: Uint8Array[] = [];
  for (const tile of listAllTiles(MAX_TILE_ZOOM)) {
    images.push(await encodeWebpOnce(renderTileSvg(tileIndex, tile, colors)));
  }
  return encodeTilePack(images);
}

async function generateMapTiles(): Promise<void> {
  const tileIndex = new GeoJSONVT(loadLayers(), {
    maxZoom: MAX_TILE_ZOOM + 1,
    extent: TILE_EXTENT,
    tolerance: 8,
  });
  for (const [appearance, colors] of Object.entries(mapColors)) {
    const pack = await renderTilePack(tileIndex, colors);
    const outputPath = path.join(OUTPUT_DIRECTORY, `${appearance}.tiles`);
    await writeFile(outputPath, pack);
    console.log(`${outputPath}: ${pack.length} bytes`);
  }
}

void generateMapTiles();
