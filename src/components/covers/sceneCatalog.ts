import type { PaletteName } from './palettes';
import { alpine } from './scenes/alpine';
import { canyon } from './scenes/canyon';
import { coast } from './scenes/coast';
import { desert } from './scenes/desert';
import { forest } from './scenes/forest';
import { hills } from './scenes/hills';
import { island } from './scenes/island';
import { oldTown } from './scenes/oldTown';
import { savanna } from './scenes/savanna';
import { skyline } from './scenes/skyline';
import { temple } from './scenes/temple';

export const SCENES = {
  alpine,
  canyon,
  coast,
  desert,
  forest,
  hills,
  island,
  oldTown,
  savanna,
  skyline,
  temple,
};

export type SceneName = keyof typeof SCENES;

export interface Cover {
  sceneName: SceneName;
  paletteName: PaletteName;
}
