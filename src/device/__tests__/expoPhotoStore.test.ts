import { Directory, File, Paths } from 'expo-file-system';

import { expoPhotoStore } from '../expoPhotoStore';

const PHOTO_PATH = 'photos/a.jpg';
const PHOTO_BYTES = [0xff, 0xd8, 0x00, 0xff, 0xd9];
const PHOTO_BASE64 = btoa(String.fromCharCode(...PHOTO_BYTES));

function listPhotoNames(): string[] {
  return new Directory(Paths.document, 'photos').list().map(({ name }) => name);
}

afterEach(async () => {
  jest.restoreAllMocks();
  await expoPhotoStore.deleteAllPhotos();
});

it('reads as bytes what was written as base64', async () => {
  await expoPhotoStore.writeBase64(PHOTO_PATH, PHOTO_BASE64);
  expect([...(await expoPhotoStore.readBytes(PHOTO_PATH))]).toEqual(PHOTO_BYTES);
});

it('reads as base64 what was written as bytes', async () => {
  await expoPhotoStore.writeBytes(PHOTO_PATH, Uint8Array.from(PHOTO_BYTES));
  expect(await expoPhotoStore.readBase64(PHOTO_PATH)).toBe(PHOTO_BASE64);
});

it('resolves a path against the current document directory', () => {
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///updated/Documents'));
  expect(expoPhotoStore.getDisplayUri(PHOTO_PATH)).toBe('file:///updated/Documents/photos/a.jpg');
});

it('leaves no partial file when a write fails', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await expect(expoPhotoStore.writeBase64(PHOTO_PATH, PHOTO_BASE64)).rejects.toThrow('ENOSPC');
  expect(listPhotoNames()).toEqual([]);
});

it('deletes one photo', async () => {
  await expoPhotoStore.writeBase64(PHOTO_PATH, PHOTO_BASE64);
  await expoPhotoStore.writeBase64('photos/b.jpg', PHOTO_BASE64);
  await expoPhotoStore.deletePhoto(PHOTO_PATH);
  expect(listPhotoNames()).toEqual(['b.jpg']);
});

it('resolves when the photo to delete does not exist', async () => {
  await expect(expoPhotoStore.deletePhoto(PHOTO_PATH)).resolves.toBeUndefined();
});

it('deletes all photos', async () => {
  await expoPhotoStore.writeBase64(PHOTO_PATH, PHOTO_BASE64);
  await expoPhotoStore.deleteAllPhotos();
  expect(expoPhotoStore.hasPhoto(PHOTO_PATH)).toBe(false);
});
