import { getPdfFileName } from './fileName';

describe('getPdfFileName', () => {
  it.each([
    ['Kyoto in spring', 'Kyoto in spring.pdf'],
    ['京都 🌸 Świnoujście', '京都 🌸 Świnoujście.pdf'],
    ['Berlin/Tokyo: 100% [draft]?', 'Berlin Tokyo 100 draft.pdf'],
    ['../Rome...', 'Rome.pdf'],
    ['???', 'Branchline.pdf'],
  ])('names the trip "%s" %s', (title, expectedFileName) => {
    expect(getPdfFileName(title)).toBe(expectedFileName);
  });
});
