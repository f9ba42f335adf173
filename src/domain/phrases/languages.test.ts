import { buildPhrase, buildSnapshot } from '../../../test/factories';
import { findDefaultLanguageTag, findDestinationLanguageTag, getLanguage } from './languages';

describe('findDestinationLanguageTag', () => {
  it.each([
    ['Kyoto, Japan', 'Europe/Berlin', 'ja'],
    [' italy ', 'Europe/Berlin', 'it'],
    ['Kyoto', 'Asia/Tokyo', 'ja'],
    ['Goa', 'Asia/Calcutta', 'hi'],
    ['Lisbon, Portugal', 'Europe/Lisbon', 'pt'],
    ['São Paulo, Brazil', 'America/Sao_Paulo', 'pt-BR'],
    ['Atlanta, Georgia, United States', 'America/New_York', 'en'],
    ['Dublin, Ireland', 'Europe/Dublin', 'en'],
    ['Antarctica', 'UTC', null],
    ['At sea', 'UTC', null],
  ])('maps %j in %s to %s', (destination, timeZone, expected) => {
    expect(findDestinationLanguageTag({ destination, timeZone })).toBe(expected);
  });
});

describe('findDefaultLanguageTag', () => {
  const privatePhrases = [buildPhrase({ tripId: null, lang: 'fr' })];

  it("prefers the language of the trip's newest phrase to the destination's", () => {
    const phrases = [buildPhrase({ lang: 'de' }), buildPhrase({ lang: 'pl' })];

    expect(findDefaultLanguageTag(buildSnapshot({ phrases }))).toBe('pl');
  });

  it('ignores private phrases in a trip', () => {
    expect(findDefaultLanguageTag(buildSnapshot(), privatePhrases)).toBe('de');
  });

  it('follows the private phrases outside a trip', () => {
    expect(findDefaultLanguageTag(null, privatePhrases)).toBe('fr');
  });
});

it.each([
  ['ja', 'Japanese'],
  ['ja-JP', 'Japanese'],
  ['pt-BR', 'Portuguese (Brazil)'],
  ['tlh', 'tlh'],
])('names %s %j', (tag, expected) => {
  expect(getLanguage(tag).name).toBe(expected);
});
