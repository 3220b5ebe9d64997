import type { PhotoStore } from '../../src/device/photoStore';

/** Base64 by path. A Map satisfies it. */
export interface PhotoStorage {
  get(path: string): string | undefined;
  set(path: string, base64: string): unknown;
  delete(path: string): unknown;
  clear(): void;
}

export function createFakePhotoStore(storage: PhotoStorage = new Map()): PhotoStore {
  function getBase64(path: string): string {
    const base64 = storage.get(path);
    if (base64 === undefined) throw new Error(`Photo ${path} does not exist`);
    return base64;
  }

  return {
    getDisplayUri: (path) => `data:image/jpeg;base64,${storage.get(path) ?? ''}`,
    hasPhoto: (path) => storage.get(path) !== undefined,
    readBase64: async (path) => getBase64(path),
    readBytes: async (path) => Uint8Array.from(atob(getBase64(path)), (character) => character.charCodeAt(0)),
    writeBase64: async (path, base64) => void storage.set(path, base64),
    writeBytes: async (path, bytes) =>
      void storage.set(path, btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))),
    deletePhoto: async (path) => void storage.delete(path),
    deleteAllPhotos: async () => storage.clear(),
  };
}
