const MAX_LONG_EDGE_PX = 2048;

export const JPEG_QUALITY = 0.85;

interface PixelSize {
  width: number;
  height: number;
}

/** Returns the size with a long edge of 2048 px, or null if the image is no larger than that. */
export function getDownscaledSize({ width, height }: PixelSize): PixelSize | null {
  const scale = MAX_LONG_EDGE_PX / Math.max(width, height);
  return scale < 1 ? { width: Math.round(width * scale), height: Math.round(height * scale) } : null;
}

/** Returns the date of an EXIF `YYYY:MM:DD HH:mm:ss` value. A camera with no clock writes zeros or spaces. */
export function parseExifDate(exifDateTime: string | undefined): string | null {
  const date = exifDateTime?.match(/^[12]\d{3}:(0[1-9]|1[0-2]):(0[1-9]|[12]\d|3[01])/)?.[0];
  return date?.replaceAll(':', '-') ?? null;
}
