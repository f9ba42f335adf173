import { Directory, File, Paths } from 'expo-file-system';

import { readTileImage, type Tile } from '@/domain/map/tilePack';
import type { MapAppearance } from '@/theme/mapColors';

import { getTilePackAsset } from './tilePackAssets';

interface TileExtraction {
  /** A file URI with the placeholders `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  writtenCount: number;
}

/** Copies those of `tiles` that are not cached yet from the bundled pack to one file each. */
export async function extractTiles(tiles: Tile[], appearance: MapAppearance): Promise<TileExtraction> {
  const asset = getTilePackAsset(appearance);
  const directory = new Directory(Paths.cache, `map-tiles-${appearance}-${asset.hash}`);
  directory.create({ idempotent: true });
  const cachedNames = new Set(directory.list().map((entry) => entry.name));
  const getFileName = ({ z, x, y }: Tile): string => `tile-${z}-${x}-${y}.webp`;
  const missingTiles = tiles.filter((tile) => !cachedNames.has(getFileName(tile)));

  if (missingTiles.length > 0) {
    const { localUri } = await asset.downloadAsync();
    if (!localUri) throw new Error(`The tile pack for appearance (${appearance}) has no local URI`);
    const pack = await new File(localUri).bytes();
    for (const tile of missingTiles) new File(directory, getFileName(tile)).write(readTileImage(pack, tile));
  }
  // The placeholders are appended to the URI, because a File would percent-encode their braces.
  return {
    urlTemplate: `${new File(directory, 'tile').uri}-{z}-{x}-{y}.webp`,
    writtenCount: missingTiles.length,
  };
}
