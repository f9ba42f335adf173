import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { encodeTilePack, listAllTiles, listRequiredTiles, readTileImage } from './tilePack';

function readBundledPack(appearance: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, `../../../assets/map/${appearance}.tiles`)));
}

describe('encodeTilePack', () => {
  const sea = Uint8Array.of(1, 2, 3);
  const images = [Uint8Array.of(9), sea, Uint8Array.of(7, 7), sea, sea];

  it('stores each image where readTileImage finds it', () => {
    const pack = encodeTilePack(images);

    expect(listAllTiles(1).map((tile) => readTileImage(pack, tile))).toEqual(images);
  });

  it('stores a repeated image once', () => {
    expect(encodeTilePack(images)).toHaveLength(5 * 8 + 6);
  });
});

describe('listRequiredTiles', () => {
  it('includes the tile of Kyoto at the last zoom', () => {
    expect(listRequiredTiles([{ lat: 35.01, lon: 135.77 }])).toContainEqual({ z: 6, x: 56, y: 25 });
  });

  it('needs the 85 world tiles and 25 per higher zoom for any number of places in one city', () => {
    const positions = [
      { lat: 35.01, lon: 135.77 },
      { lat: 35.02, lon: 135.68 },
    ];

    expect(listRequiredTiles(positions)).toHaveLength(85 + 3 * 25);
  });

  it('stays inside the world at a pole on the antimeridian', () => {
    const tiles = listRequiredTiles([{ lat: -90, lon: 180 }]);

    expect(tiles.filter(({ z, x, y }) => Math.min(x, y) < 0 || Math.max(x, y) >= 2 ** z)).toEqual([]);
  });
});

describe('the bundled packs', () => {
  it('take at most 10 MB together', () => {
    expect(readBundledPack('light').length + readBundledPack('dark').length).toBeLessThanOrEqual(10_000_000);
  });

  it.each([
    ['light', 'the Pacific', { z: 6, x: 8, y: 29 }, [0xb9, 0xd8, 0xf2]],
    ['light', 'the Sahara', { z: 6, x: 32, y: 26 }, [0xf0, 0xeb, 0xdf]],
    ['dark', 'the Sahara', { z: 6, x: 32, y: 26 }, [0x17, 0x22, 0x35]],
  ])('show the %s colour of %s', async (appearance, _area, tile, expectedRgb) => {
    const pixels = await sharp(readTileImage(readBundledPack(appearance), tile))
      .raw()
      .toBuffer();

    expect([...pixels.subarray(0, 3)]).toEqual(expectedRgb);
  });
});
