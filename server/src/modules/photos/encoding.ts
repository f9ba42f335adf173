import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';
import type { PhotoSize } from './schemas.js';

interface EncodedPhoto {
  width: number;
  height: number;
  contentBySize: Record<PhotoSize, Buffer>;
}

const FULL_LONG_EDGE_PX = 2048;
const THUMBNAIL_LONG_EDGE_PX = 640;
const SHRINK_TO_FIT = { fit: 'inside', withoutEnlargement: true } as const;

// Both bound memory: one decoded image can take hundreds of megabytes, and none is decoded twice.
const limitConcurrency = pLimit(2);
sharp.cache(false);

// No other loader may see an upload: reading only the size of a compressed SVG parses all of it.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

function throwInvalidPhoto(cause?: unknown): never {
  throw new ApiError('invalid_photo', 'file must be a complete JPEG, PNG or WebP image', {
    cause,
    details: { field: 'file' },
  });
}

/** Reads only the header, so an oversized image is refused before it is decoded. */
async function assertAcceptedImage(file: Buffer): Promise<void> {
  if (file.length === 0) throwInvalidPhoto();

  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidPhoto);
  if (width * height > limits.photoPixels) {
    throw new ApiError(
      'too_many_pixels',
      `file (${width}×${height}) must not exceed ${limits.photoPixels} pixels`,
    );
  }
}

/** Re-encodes `file` as upright JPEGs. sharp writes no metadata by default, so the location is dropped. */
export async function encodePhoto(file: Buffer): Promise<EncodedPhoto> {
  await assertAcceptedImage(file);

  return limitConcurrency(async () => {
    // Some phone cameras write JPEGs that decode with a warning, which sharp rejects by default.
    const { data: full, info } = await sharp(file, { autoOrient: true, failOn: 'error' })
      .resize(FULL_LONG_EDGE_PX, FULL_LONG_EDGE_PX, SHRINK_TO_FIT)
      .flatten({ background: 'white' })
      .jpeg({ quality: 84 })
      .toBuffer({ resolveWithObject: true })
      .catch(throwInvalidPhoto);
    const thumbnail = await sharp(full)
      .resize(THUMBNAIL_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX, SHRINK_TO_FIT)
      .jpeg()
      .toBuffer();

    return { width: info.width, height: info.height, contentBySize: { full, thumbnail } };
  });
}
