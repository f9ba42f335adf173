import type { City } from '../catalog.js';
import { genericCity } from './generic.js';
import { kyoto } from './kyoto.js';
import { lisbon } from './lisbon.js';
import { paris } from './paris.js';

export const knownCities: City[] = [kyoto, lisbon, paris];

export function findCity(destination: string): Omit<City, 'pattern'> {
  const [name = destination] = destination.split(',');
  return knownCities.find(({ pattern }) => pattern.test(destination)) ?? { ...genericCity, name };
}
