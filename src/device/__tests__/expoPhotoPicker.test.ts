import * as ImagePicker from 'expo-image-picker';

import { expoPhotoPicker } from '../expoPhotoPicker';

const mockDeletedUris: string[] = [];
const mockResize = jest.fn(() => ({
  renderAsync: async () => ({ saveAsync: async () => ({ uri: 'cache/encoded.jpg' }) }),
}));

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize: mockResize }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    base64: async () => `contents of ${uri}`,
    delete: () => mockDeletedUris.push(uri),
  })),
}));

function pickFromGallery(width: number) {
  const assets = [{ uri: 'cache/original.jpg', width, height: width }];
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return expoPhotoPicker.pickPhoto('gallery');
}

beforeEach(() => {
  mockDeletedUris.length = 0;
});

it('returns the re-encoded photo, never the original with its GPS tags', async () => {
  expect(await pickFromGallery(4000)).toEqual({ status: 'picked', base64: 'contents of cache/encoded.jpg' });
});

it.each([
  [4000, 1024],
  [600, 600],
  [0, 1024],
])('resizes a width of %d px to %d px', async (width, expectedWidth) => {
  await pickFromGallery(width);
  expect(mockResize).toHaveBeenLastCalledWith({ width: expectedWidth });
});

it('leaves no copy in the cache directory', async () => {
  await pickFromGallery(4000);
  expect(mockDeletedUris.sort()).toEqual(['cache/encoded.jpg', 'cache/original.jpg']);
});

it('reports a denied camera permission', async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as ImagePicker.PermissionResponse);
  expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});
