import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { basename } from 'node:path';

import type { PickedFile } from '../../src/device/files';

export function createNodePickedFile(filePath: string): PickedFile {
  return {
    name: basename(filePath),
    open() {
      const descriptor = openSync(filePath, 'r');
      return {
        sizeBytes: fstatSync(descriptor).size,
        readBytes(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
        },
        close: () => closeSync(descriptor),
      };
    },
  };
}
