import { load as loadExifTags } from 'exifreader';

import { getDownscaledSize, JPEG_QUALITY, parseExifDate } from '@/domain/photos/photoEncoding';
import type { PhotoPicker, PhotoPickResult, PickedPhoto } from '@/services/photos';

import { readDeviceSettings } from './deviceSettings';

function openFileDialog(maxCount: number): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/jpeg,image/png,image/webp',
      multiple: maxCount > 1,
    });
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function encodeFile(file: File): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = getDownscaledSize(bitmap) ?? bitmap;
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  const tags = loadExifTags(await file.arrayBuffer());
  return {
    uri: URL.createObjectURL(jpeg),
    width,
    height,
    takenDate: parseExifDate(tags.DateTimeOriginal?.description),
  };
}

async function pickFiles(maxCount: number): Promise<PhotoPickResult> {
  const files = await openFileDialog(maxCount);
  if (files.length === 0) return { status: 'cancelled' };
  return { status: 'picked', photos: await Promise.all(files.map(encodeFile)) };
}

/** The browser's file dialog stands in for both the camera and the library. */
export function createPhotoPicker(deviceId: string): PhotoPicker {
  return {
    takePhoto: async () =>
      readDeviceSettings(deviceId).isCameraDenied ? { status: 'denied' } : pickFiles(1),
    pickFromLibrary: pickFiles,
    recoverPendingPhotos: async () => [],
  };
}
