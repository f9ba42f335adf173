// Renders the app icons and the sample photos from the vector sources in src/components/covers.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

import { renderLogoSvg } from '@/components/covers/renderLogoSvg';
import { renderSceneSvg } from '@/components/covers/renderSceneSvg';
import type { Cover } from '@/components/covers/sceneCatalog';
import { gradients, lightColors } from '@/theme/colors';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const SAMPLE_PHOTO_DIRECTORY = path.join(__dirname, '../server/dev/samplePhotos');

/** Has enough contrast on both the light and the dark splash background. */
const SPLASH_LOGO_COLOR = '#3B82F6';

const ICON_BACKGROUND_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <linearGradient id="fill" x2="0" y2="1">
      <stop stop-color="${gradients.brand[0]}"/><stop offset="1" stop-color="${gradients.brand[1]}"/>
    </linearGradient>
    <rect width="1024" height="1024" fill="url(#fill)"/>
  </svg>`;

const SAMPLE_PHOTOS: Cover[] = [
  { sceneName: 'temple', paletteName: 'sunset' },
  { sceneName: 'temple', paletteName: 'mint' },
  { sceneName: 'temple', paletteName: 'night' },
  { sceneName: 'forest', paletteName: 'mint' },
  { sceneName: 'hills', paletteName: 'dusk' },
  { sceneName: 'skyline', paletteName: 'moonlight' },
  { sceneName: 'oldTown', paletteName: 'lagoon' },
  { sceneName: 'coast', paletteName: 'lagoon' },
  { sceneName: 'alpine', paletteName: 'ocean' },
  { sceneName: 'desert', paletteName: 'sunset' },
  { sceneName: 'desert', paletteName: 'night' },
  { sceneName: 'oldTown', paletteName: 'sunset' },
  { sceneName: 'canyon', paletteName: 'dusk' },
  { sceneName: 'hills', paletteName: 'ocean' },
  { sceneName: 'forest', paletteName: 'lagoon' },
  { sceneName: 'hills', paletteName: 'sunset' },
  { sceneName: 'forest', paletteName: 'ocean' },
  { sceneName: 'temple', paletteName: 'lagoon' },
  { sceneName: 'hills', paletteName: 'mint' },
  { sceneName: 'forest', paletteName: 'sunset' },
];

/** Centres `logoSvg` at `logoSizePx` on a transparent square of `canvasSizePx`. */
function renderLogoImage(logoSvg: string, logoSizePx: number, canvasSizePx: number): Sharp {
  const paddingPx = (canvasSizePx - logoSizePx) / 2;
  return sharp(Buffer.from(logoSvg)).resize(logoSizePx).extend({
    top: paddingPx,
    right: paddingPx,
    bottom: paddingPx,
    left: paddingPx,
    background: 'transparent',
  });
}

async function writeIcons(): Promise<void> {
  const { onImage, accent } = lightColors;
  const logoSvg = renderLogoSvg(onImage, accent);
  const iconForeground = await renderLogoImage(logoSvg, 680, 1024).toBuffer();
  const icons = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': sharp(Buffer.from(ICON_BACKGROUND_SVG))
      .composite([{ input: iconForeground }])
      .removeAlpha(),
    // Android launchers may mask everything outside the central 61%.
    'adaptive-icon.png': renderLogoImage(logoSvg, 480, 1024),
    'splash-icon.png': renderLogoImage(renderLogoSvg(SPLASH_LOGO_COLOR, accent), 800, 1024),
    // Android uses only the alpha channel of a notification icon.
    'notification-icon.png': renderLogoImage(renderLogoSvg(onImage, onImage), 88, 96),
  };
  for (const [fileName, image] of Object.entries(icons)) {
    await image.toFile(path.join(ASSET_DIRECTORY, fileName));
  }
}

async function writeSamplePhotos(): Promise<void> {
  await mkdir(SAMPLE_PHOTO_DIRECTORY, { recursive: true });
  for (const cover of SAMPLE_PHOTOS) {
    await sharp(Buffer.from(renderSceneSvg(cover)))
      .resize(1280, 960)
      .jpeg({ quality: 86, mozjpeg: true })
      .toFile(path.join(SAMPLE_PHOTO_DIRECTORY, `${cover.sceneName}-${cover.paletteName}.jpg`));
  }
}

void Promise.all([writeIcons(), writeSamplePhotos()]);
