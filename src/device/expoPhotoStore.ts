import { Directory, File, type FileWriteOptions, Paths } from 'expo-file-system';

import { PHOTO_DIRECTORY } from '../models/bird';

import type { PhotoStore } from './photoStore';

function getPhotoFile(path: string): File {
  return new File(Paths.document, path);
}

async function writeAtomically(path: string, content: string | Uint8Array, options: FileWriteOptions) {
  const partialFile = getPhotoFile(`${path}.partial`);
  partialFile.create({ intermediates: true, overwrite: true });
  try {
    partialFile.write(content, options);
    await partialFile.move(getPhotoFile(path), { overwrite: true });
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
}

export const expoPhotoStore: PhotoStore = {
  getDisplayUri: (path) => getPhotoFile(path).uri,
  hasPhoto: (path) => getPhotoFile(path).exists,
  readBytes: (path) => getPhotoFile(path).bytes(),
  readBase64: (path) => getPhotoFile(path).base64(),
  writeBytes: (path, bytes) => writeAtomically(path, bytes, {}),
  writeBase64: (path, base64) => writeAtomically(path, base64, { encoding: 'base64' }),
  async deletePhoto(path) {
    const file = getPhotoFile(path);
    if (file.exists) file.delete();
  },
  async deleteAllPhotos() {
    const directory = new Directory(Paths.document, PHOTO_DIRECTORY);
    if (directory.exists) directory.delete();
  },
};
