import { Asset } from 'expo-asset';

import type { MapAppearance } from '@/theme/mapColors';

import darkTilePack from '../../../assets/map/dark.tiles';
import lightTilePack from '../../../assets/map/light.tiles';

const tilePackModules: Record<MapAppearance, number> = {
  light: lightTilePack,
  dark: darkTilePack,
};

export function getTilePackAsset(appearance: MapAppearance): Asset {
  return Asset.fromModule(tilePackModules[appearance]);
}
