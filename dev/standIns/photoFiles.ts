import { clear, createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoFiles } from '@/services/photos';

import { isDeviceConnected } from './network';

function encodeDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createPhotoFiles(deviceId: string): PhotoFiles {
  const store = createStore(`${deviceId}:photos`, 'photos');

  async function readBlob(fileName: string): Promise<Blob> {
    const blob = await get<Blob>(fileName, store);
    if (!blob) throw new Error(`fileName (${fileName}) is not stored`);
    return blob;
  }

  async function storeResponse(fileName: string, response: Response): Promise<void> {
    if (!response.ok) throw new Error(`GET ${response.url} answered ${response.status}`);
    await set(fileName, await response.blob(), store);
  }

  return {
    importFile: async (fileName, sourceUri) => storeResponse(fileName, await fetch(sourceUri)),
    async downloadFile(fileName, url, headers) {
      if (!isDeviceConnected(deviceId)) throw new Error(`deviceId (${deviceId}) is offline`);
      await storeResponse(fileName, await fetch(url, { headers }));
    },
    async findFileUri(fileName) {
      const blob = await get<Blob>(fileName, store);
      return blob ? URL.createObjectURL(blob) : null;
    },
    createFormPart: readBlob,
    readDataUri: async (fileName) => encodeDataUri(await readBlob(fileName)),
    listFileNames: () => keys<string>(store),
    deleteFile: (fileName) => del(fileName, store),
    deleteAllFiles: () => clear(store),
  };
}
