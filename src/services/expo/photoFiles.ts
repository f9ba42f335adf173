import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoFiles } from '../photos';

export function createPhotoFiles(): PhotoFiles {
  const directory = new Directory(Paths.document, 'photos');

  async function importFile(fileName: string, sourceUri: string): Promise<void> {
    directory.create({ idempotent: true });
    await new File(sourceUri).move(new File(directory, fileName), { overwrite: true });
  }

  return {
    importFile,
    async downloadFile(fileName, url, headers) {
      // Android streams into the destination, so an interrupted download must not land in `directory`.
      const cachedFile = new File(Paths.cache, fileName);
      await File.downloadFileAsync(url, cachedFile, { headers, idempotent: true });
      await importFile(fileName, cachedFile.uri);
    },
    async findFileUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
    async createFormPart(fileName) {
      // React Native's FormData streams the file at `uri`; the DOM typings only allow a Blob.
      return {
        uri: new File(directory, fileName).uri,
        name: fileName,
        type: 'image/jpeg',
      } as unknown as Blob;
    },
    async readDataUri(fileName) {
      return `data:image/jpeg;base64,${await new File(directory, fileName).base64()}`;
    },
    async listFileNames() {
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    async deleteAllFiles() {
      if (directory.exists) directory.delete();
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
