import type { PhotoPicker, PhotoPickResult } from '../../src/device/photoPicker';

import { createFakeControl } from './fakeControl';

/** `pickBase64` resolves to a JPEG, or to null when the user cancels. */
export function createFakePhotoPicker(pickBase64: () => Promise<string | null>) {
  const control = createFakeControl('Camera and gallery', ['granted', 'denied']);
  const picker: PhotoPicker = {
    async pickPhoto(): Promise<PhotoPickResult> {
      if (control.mode === 'denied') return { status: 'denied' };
      const base64 = await pickBase64();
      return base64 === null ? { status: 'cancelled' } : { status: 'picked', base64 };
    },
    getInterruptedPick: async () => ({ status: 'cancelled' }),
  };
  return { ...picker, control };
}
