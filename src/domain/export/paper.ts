/** Lengths are in points of 1/72 inch. */
export interface Paper {
  name: 'A4' | 'Letter';
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

const A4: Paper = { name: 'A4', widthPt: 595, heightPt: 842, marginPt: 44 };
const LETTER: Paper = { name: 'Letter', widthPt: 612, heightPt: 792, marginPt: 44 };

/** From the paper size data of Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaper(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
