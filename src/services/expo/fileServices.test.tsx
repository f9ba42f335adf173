import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { getPaper } from '@/domain/export/paper';
import { encodeTilePack, listAllTiles } from '@/domain/map/tilePack';

import { extractTiles } from './extractTiles';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('../../../assets/map/light.tiles', () => 1);
jest.mock('../../../assets/map/dark.tiles', () => 2);
jest.mock('expo-asset', () => {
  const asset = { hash: 'abc', downloadAsync: async () => ({ localUri: 'file:///mock/cache/pack.tiles' }) };
  return { Asset: { fromModule: () => asset } };
});

beforeEach(() => {
  for (const entry of Paths.cache.list()) entry.delete();
});

describe('extractTiles', () => {
  beforeEach(() => {
    const images = listAllTiles(1).map(({ z, x, y }) => Uint8Array.of(z, x, y));
    new File(Paths.cache, 'pack.tiles').write(encodeTilePack(images));
  });

  it('writes a tile where the URL template points', async () => {
    const { urlTemplate } = await extractTiles([{ z: 1, x: 0, y: 1 }], 'light');

    const tileUri = urlTemplate.replace('{z}', '1').replace('{x}', '0').replace('{y}', '1');
    expect([...(await new File(tileUri).bytes())]).toEqual([1, 0, 1]);
  });

  it('writes only the tiles that are not cached', async () => {
    await extractTiles(listAllTiles(0), 'light');

    expect(await extractTiles(listAllTiles(1), 'light')).toMatchObject({ writtenCount: 4 });
  });
});

describe('printer', () => {
  function printDocument(fileName: string) {
    const printedFile = new File(Paths.cache, 'random.pdf');
    printedFile.write('%PDF');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
    return printer.printToPdf({ html: '', paper: getPaper('DE'), fileName });
  }

  it('gives the printed file the requested name', async () => {
    const file = new File(await printDocument('Kyoto.pdf'));

    expect([file.name, await file.text()]).toEqual(['Kyoto.pdf', '%PDF']);
  });

  it('deletes the previous export', async () => {
    await printDocument('Kyoto.pdf');

    await printDocument('Lisbon.pdf');

    expect(new Directory(Paths.cache, 'export').list().map((entry) => entry.name)).toEqual(['Lisbon.pdf']);
  });
});
