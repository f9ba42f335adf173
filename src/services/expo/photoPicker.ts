import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { getDownscaledSize, JPEG_QUALITY, parseExifDate } from '@/domain/photos/photoEncoding';

import type { PhotoPicker, PhotoPickResult, PickedPhoto } from '../photos';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', exif: true };
const PERMISSION_ERROR_CODES: unknown[] = ['ERR_MISSING_CAMERA_PERMISSION', 'ERR_USER_REJECTED_PERMISSIONS'];

/** Always re-encodes, because iOS returns HEIC and the original holds location metadata. */
async function encodeAsset(asset: ImagePicker.ImagePickerAsset): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(asset.uri);
  const downscaledSize = getDownscaledSize(asset);
  if (downscaledSize) {
    context.resize(
      asset.width >= asset.height ? { width: downscaledSize.width } : { height: downscaledSize.height },
    );
  }
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { uri, width, height, takenDate: parseExifDate(asset.exif?.DateTimeOriginal) };
}

/** Encodes one asset at a time, because each decoded original takes tens of megabytes. */
async function encodeAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<PickedPhoto[]> {
  const photos: PickedPhoto[] = [];
  for (const asset of assets) photos.push(await encodeAsset(asset));
  return photos;
}

async function runPicker(
  launchPicker: () => Promise<ImagePicker.ImagePickerResult>,
): Promise<PhotoPickResult> {
  try {
    const result = await launchPicker();
    return result.canceled
      ? { status: 'cancelled' }
      : { status: 'picked', photos: await encodeAssets(result.assets) };
  } catch (error) {
    if (error instanceof Error && 'code' in error && PERMISSION_ERROR_CODES.includes(error.code)) {
      return { status: 'denied' };
    }
    throw error;
  }
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    return runPicker(() => ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },
  // The system library picker needs no permission.
  pickFromLibrary(maxCount) {
    return runPicker(() =>
      ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    );
  },
  async recoverPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result && result.assets ? encodeAssets(result.assets) : [];
  },
};
