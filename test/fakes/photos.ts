import type { PhotoFiles, PhotoPickResult, PickedPhoto } from '@/services/photos';

export const PICKED_PHOTO: PickedPhoto = {
  uri: 'file:///cache/picked.jpg',
  width: 2048,
  height: 1536,
  takenDate: null,
};

export function createFakePhotoPicker() {
  const pickOnePhoto = async (): Promise<PhotoPickResult> => ({ status: 'picked', photos: [PICKED_PHOTO] });
  return {
    takePhoto: jest.fn(pickOnePhoto),
    pickFromLibrary: jest.fn(pickOnePhoto),
    recoverPendingPhotos: jest.fn(async (): Promise<PickedPhoto[]> => []),
  };
}

export function createFakePhotoFiles(): PhotoFiles & { downloadedUrls: string[] } {
  const fileNames = new Set<string>();
  const downloadedUrls: string[] = [];
  return {
    downloadedUrls,
    async importFile(fileName) {
      fileNames.add(fileName);
    },
    async downloadFile(fileName, url) {
      downloadedUrls.push(url);
      fileNames.add(fileName);
    },
    findFileUri: async (fileName) => (fileNames.has(fileName) ? `file:///photos/${fileName}` : null),
    createFormPart: async (fileName) => new Blob([fileName], { type: 'image/jpeg' }),
    readDataUri: async (fileName) => `data:image/jpeg;base64,${Buffer.from(fileName).toString('base64')}`,
    listFileNames: async () => [...fileNames],
    async deleteFile(fileName) {
      fileNames.delete(fileName);
    },
    deleteAllFiles: async () => fileNames.clear(),
  };
}
