import type { Palette } from './palettes';

export type PaletteColorName = keyof Palette;

export interface SceneLayer {
  /** Drawn as one SVG path, so shapes that overlap must all run clockwise. */
  paths: string[];
  /** One colour, or the top and bottom colours of a vertical gradient. */
  fill: PaletteColorName | [top: PaletteColorName, bottom: PaletteColorName];
  opacity?: number;
}

/**
 * A drawing on a 400 × 240 canvas that is cropped around its centre. The subject stays within
 * x 100–300 and y 55–185, and the bottom left stays dark enough for a white title.
 */
export interface Scene {
  sun: { x: number; y: number; radius: number };
  /** Ordered from back to front. */
  layers: SceneLayer[];
}
