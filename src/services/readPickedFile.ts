import type { PickedFile } from '../device/files';
import { UserFacingError } from '../models/errors';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Reads the whole file. A file above `maxMegabytes` is refused before any byte is read. */
export function readPickedFile(file: PickedFile, maxMegabytes: number): Uint8Array {
  const reader = file.open();
  try {
    if (reader.sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
      throw new UserFacingError(
        `sizeBytes ${reader.sizeBytes} exceeds maxMegabytes ${maxMegabytes}`,
        `This file is larger than ${maxMegabytes} MB. Split it into smaller files and import them one at a time.`,
      );
    }
    return reader.readBytes(0, reader.sizeBytes);
  } finally {
    reader.close();
  }
}

/** Drops a byte order mark. Invalid UTF-8 throws a UserFacingError with `userMessage`. */
export function decodeUtf8(bytes: Uint8Array, userMessage: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new UserFacingError('bytes are not valid UTF-8', userMessage, { cause: error });
  }
}
