import type { SearchResult, WebSearch } from '../../src/adapters/webSearch.js';
import { knownCities } from './cities/findCity.js';

/** Returns the venues with a tag that `query` names or, if it names none, each area's best-known venues. */
function findSamplePages(query: string): SearchResult[] {
  const terms = query.toLowerCase().split(' ');
  const city = knownCities.find(({ name }) => terms.includes(name.toLowerCase()));

  return (city?.areas ?? []).flatMap((area) => {
    const taggedVenues = area.venues.filter(({ tags }) => tags.some((tag) => terms.includes(tag)));
    return (taggedVenues.length > 0 ? taggedVenues : area.venues).slice(0, 2).map(({ name }) => ({
      url: `https://en.wikipedia.org/w/index.php?${new URLSearchParams({ search: `${name} ${city?.name}` })}`,
      title: name,
      snippet: `Sample search result: ${name} is in ${area.name}.`,
    }));
  });
}

/** Searches the sample cities, without a network request. */
export const sampleSearch: WebSearch = { findPages: async (query) => findSamplePages(query) };
