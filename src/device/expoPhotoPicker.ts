import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from './photoPicker';

const MAX_WIDTH_PX = 1024;
const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
};

/** Re-encoding removes the GPS tags, which the picker's `exif: false` leaves in the file. */
async function encodePickedPhoto(result: ImagePicker.ImagePickerResult): Promise<PhotoPickResult> {
  const asset = result.assets?.[0];
  if (asset === undefined) return { status: 'cancelled' };

  // The picker reports a width of 0 when the system does not provide one.
  const width = Math.min(asset.width || MAX_WIDTH_PX, MAX_WIDTH_PX);
  const image = await ImageManipulator.manipulate(asset.uri).resize({ width }).renderAsync();
  const encodedFile = new File(
    (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri,
  );
  const base64 = await encodedFile.base64();
  encodedFile.delete();
  new File(asset.uri).delete();
  return { status: 'picked', base64 };
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's gallery picker needs no permission.
    if (source === 'gallery')
      return encodePickedPhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    return encodePickedPhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  async getInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result === null) return { status: 'cancelled' };
    if ('code' in result) throw new Error(`Photo picker failed with code ${result.code}: ${result.message}`);
    return encodePickedPhoto(result);
  },
};
