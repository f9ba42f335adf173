import type { SceneName } from './sceneCatalog';

// Both tables are model-labelled and approximate. The first match wins.

/** Matched against the lower-case destination without accents. */
export const NAME_RULES: [SceneName, RegExp][] = [
  ['skyline', /^(new york|london|tokyo|osaka|seoul|hong kong|shanghai|singapore|taipei|bangkok)\b/],
  ['skyline', /^(dubai|doha|berlin|frankfurt|toronto|chicago|seattle|los angeles|san francisco)\b/],
  ['skyline', /^(sydney|melbourne|sao paulo|buenos aires|mexico city|kuala lumpur|mumbai|boston)\b/],
  ['coast', /\b(coast|costa|riviera|beach|bay|cape|algarve|cornwall|brittany|faroe|skye)\b/],
  ['coast', /\b(santorini|mykonos|crete|sardinia|corsica|mallorca|ibiza|madeira|cinque terre)\b/],
  ['island', /\b(islands|bali|hawaii|maldives|fiji|tahiti|seychelles|zanzibar|phuket|caribbean)\b/],
  ['alpine', /\b(alps|mount|mountains?|dolomites|rockies|yosemite|patagonia|switzerland|nepal)\b/],
  ['canyon', /\b(canyon|outback|utah|arizona|nevada|atacama)\b/],
  ['savanna', /\b(safari|serengeti|kruger|kenya|tanzania)\b/],
  ['forest', /\b(forest|lakes?|national park|lapland|finland)\b/],
  ['desert', /\b(desert|sahara|morocco|egypt|jordan|oman)\b/],
  ['temple', /\b(kyoto|japan|korea|china|taiwan)\b|京都|日本/],
  ['hills', /^(tuscany|provence|cappadocia|cotswolds|napa)\b/],
  ['oldTown', /^(lisbon|porto|rome|florence|venice|paris|prague|vienna|stockholm|quebec|havana)\b/],
];

type Region = [sceneName: SceneName, south: number, north: number, west: number, east: number];

export const REGION_RULES: Region[] = [
  ['alpine', 45.8, 47.7, 5.8, 15], // Alps
  ['alpine', 58, 72, -25, 10], // Iceland and western Norway
  ['forest', 58, 72, 10, 180], // Northern Eurasia
  ['coast', 50, 59, -11, -3.5], // Ireland and western Britain
  ['island', 14, 33, -26, -13.3], // Canary Islands and Cape Verde
  ['desert', 15, 35.8, -13.3, 76], // Sahara to the Thar
  ['oldTown', 35.8, 58, -10, 45], // Europe
  ['island', -26, 10, 43, 82], // Indian Ocean
  ['savanna', -33, 15, -18, 52], // Sub-Saharan Africa
  ['alpine', 29.5, 44, 70, 100], // Himalaya and Tian Shan
  ['island', -11, 11, 95, 180], // Maritime Southeast Asia
  ['island', 11, 20, 117, 150], // Philippines and Micronesia
  ['temple', 11, 46, 92, 146], // East Asia
  ['island', -25, 23, -180, -130], // Polynesia
  ['canyon', -31, -18, 118, 144], // Central Australia
  ['alpine', -47, -41.5, 166, 175], // South Island
  ['coast', -44, -11, 112, 180], // Australasia
  ['island', 10, 27, -88, -59], // Caribbean
  ['canyon', 24, 39, -117, -102], // American Southwest
  ['alpine', 39, 56, -119, -104], // Rocky Mountains
  ['coast', 32, 42, -125, -117], // California
  ['forest', 43, 72, -170, -52], // Northern North America
  ['skyline', 27, 43, -102, -69], // Eastern United States
  ['alpine', -56, 6, -79, -66], // Andes
  ['coast', -36, -2, -49, -34], // Brazil's Atlantic coast
];
