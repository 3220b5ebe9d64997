import type { PickedFile } from '../../src/device/files';
import { createMemoryFile } from '../fakes/fakeFiles';
import type { SharedFile } from '../fakes/fakeSharing';

const MAX_PHOTO_WIDTH_PX = 512;

function chooseFile(accept = ''): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function pickBrowserFile(): Promise<PickedFile | null> {
  const file = await chooseFile();
  return file && createMemoryFile(file.name, new Uint8Array(await file.arrayBuffer()));
}

export async function pickBrowserPhotoBase64(): Promise<string | null> {
  const file = await chooseFile('image/*');
  if (file === null) return null;
  const bitmap = await createImageBitmap(file, { resizeWidth: MAX_PHOTO_WIDTH_PX });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width,
    height: bitmap.height,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/jpeg').replace(/^.*,/, '');
}

export function downloadFile({ name, bytes, mimeType }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
