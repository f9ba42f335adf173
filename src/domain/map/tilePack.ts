// A tile pack starts with one index entry per tile, in the order of `listAllTiles`. An entry holds the byte
// offset and byte length of a WebP image as two big-endian 32-bit integers. Identical tiles share an image.
import { range, sumBy, uniq, uniqBy } from 'es-toolkit';

import type { Coordinates } from '@/domain/places/coordinates';
import { projectToPoint, TILE_SIZE } from './projection';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export const MAX_TILE_ZOOM = 6;
/** Up to this zoom one screen spans continents, so a trip needs every tile. */
const MAX_WORLD_ZOOM = 3;
/** Covers a phone screen that has the position anywhere near its centre. */
const NEIGHBOR_OFFSETS = [-2, -1, 0, 1, 2];
const INDEX_ENTRY_BYTES = 8;

function getTileIndex({ z, x, y }: Tile): number {
  const lowerZoomTileCount = (4 ** z - 1) / 3;
  return lowerZoomTileCount + y * 2 ** z + x;
}

export function listAllTiles(maxZoom: number): Tile[] {
  return range(maxZoom + 1).flatMap((z) =>
    range(2 ** z).flatMap((y) => range(2 ** z).map((x) => ({ z, x, y }))),
  );
}

function getTileAt(position: Coordinates, z: number): Tile {
  const { x, y } = projectToPoint(position, z);
  return { z, x: Math.floor(x / TILE_SIZE) % 2 ** z, y: Math.floor(y / TILE_SIZE) };
}

function listNeighborTiles({ z, x, y }: Tile): Tile[] {
  const columnCount = 2 ** z;
  return NEIGHBOR_OFFSETS.flatMap((yOffset) =>
    NEIGHBOR_OFFSETS.map((xOffset) => ({ z, x: (x + xOffset + columnCount) % columnCount, y: y + yOffset })),
  ).filter((tile) => tile.y >= 0 && tile.y < columnCount);
}

/** Returns the world overview and, at each higher zoom, the tiles around `positions`. */
export function listRequiredTiles(positions: Coordinates[]): Tile[] {
  const occupiedTiles = range(MAX_WORLD_ZOOM + 1, MAX_TILE_ZOOM + 1).flatMap((z) =>
    positions.map((position) => getTileAt(position, z)),
  );
  const nearbyTiles = uniqBy(occupiedTiles, getTileIndex).flatMap(listNeighborTiles);
  return [...listAllTiles(MAX_WORLD_ZOOM), ...uniqBy(nearbyTiles, getTileIndex)];
}

/** `images` are in the order of `listAllTiles`. An array that occurs several times is stored once. */
export function encodeTilePack(images: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const indexBytes = images.length * INDEX_ENTRY_BYTES;
  const pack = new Uint8Array(indexBytes + sumBy(uniq(images), (image) => image.length));
  const index = new DataView(pack.buffer);
  const offsetByImage = new Map<Uint8Array, number>();
  let endOffset = indexBytes;

  images.forEach((image, tileIndex) => {
    const offset = offsetByImage.get(image) ?? endOffset;
    if (!offsetByImage.has(image)) {
      offsetByImage.set(image, offset);
      pack.set(image, offset);
      endOffset += image.length;
    }
    index.setUint32(tileIndex * INDEX_ENTRY_BYTES, offset);
    index.setUint32(tileIndex * INDEX_ENTRY_BYTES + 4, image.length);
  });
  return pack;
}

export function readTileImage(pack: Uint8Array, tile: Tile): Uint8Array<ArrayBuffer> {
  const entry = new DataView(pack.buffer, pack.byteOffset + getTileIndex(tile) * INDEX_ENTRY_BYTES);
  const offset = entry.getUint32(0);
  return pack.slice(offset, offset + entry.getUint32(4));
}
