import { memoize } from 'es-toolkit';
import { GridLayer, type Coords, type DoneCallback } from 'leaflet';

import { MAX_TILE_ZOOM, readTileImage } from '@/domain/map/tilePack';
import { getTilePackAsset } from '@/services/expo/tilePackAssets';
import type { MapAppearance } from '@/theme/mapColors';

/** The preview has no street map to take over, so it enlarges the last tiles for one more zoom level. */
const MAX_ENLARGED_TILE_ZOOM = MAX_TILE_ZOOM + 1;

const fetchTilePack = memoize(async (appearance: MapAppearance): Promise<Uint8Array> => {
  const response = await fetch(getTilePackAsset(appearance).uri);
  return new Uint8Array(await response.arrayBuffer());
});

export class BundledTileLayer extends GridLayer {
  private readonly appearance: MapAppearance;

  constructor(appearance: MapAppearance) {
    super({ maxNativeZoom: MAX_TILE_ZOOM, maxZoom: MAX_ENLARGED_TILE_ZOOM });
    this.appearance = appearance;
  }

  protected override createTile(tile: Coords, done: DoneCallback): HTMLElement {
    const image = document.createElement('img');
    image.alt = '';
    image.addEventListener('load', () => {
      URL.revokeObjectURL(image.src);
      done(undefined, image);
    });
    fetchTilePack(this.appearance).then((pack) => {
      image.src = URL.createObjectURL(new Blob([readTileImage(pack, tile)], { type: 'image/webp' }));
    }, done);
    return image;
  }
}
