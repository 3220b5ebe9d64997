import { buf as computeCrc32 } from 'crc-32';
import { deflateSync, Zip, type ZipInputFile } from 'fflate';

import { ZIP_METHODS } from './zipReader';

/** Each entry reaches `writeBytes` before the call that adds it returns. */
export function createZipWriter(writeBytes: (bytes: Uint8Array) => void) {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeBytes(chunk);
  });

  // Zip retains every entry until the end, and a ZipDeflate entry would retain its compression buffers.
  function addEntry(filename: string, bytes: Uint8Array, compression: number, data: Uint8Array): void {
    const entry: ZipInputFile = { filename, compression, size: bytes.length, crc: computeCrc32(bytes) };
    zip.add(entry);
    entry.ondata?.(null, data as Uint8Array<ArrayBuffer>, true);
  }

  return {
    addText(name: string, text: string): void {
      const bytes = new TextEncoder().encode(text);
      addEntry(name, bytes, ZIP_METHODS.deflated, deflateSync(bytes, { level: 1 }));
    },
    addUncompressed: (name: string, bytes: Uint8Array) => addEntry(name, bytes, ZIP_METHODS.stored, bytes),
    finish: () => zip.end(),
  };
}
