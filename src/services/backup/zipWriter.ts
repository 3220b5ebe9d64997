import { buf as computeCrc32 } from 'crc-32';
import { deflateSync, Zip, ZipDeflate, type ZipInputFile } from 'fflate';

import { ZIP_METHODS } from './zipReader';

/** The fastest level: compression runs on the JavaScript thread. */
const DEFLATE_OPTIONS = { level: 1 } as const;

/** Streams a ZIP to `writeBytes`, one entry after another. */
export function createZipWriter(writeBytes: (bytes: Uint8Array) => void) {
  const encoder = new TextEncoder();
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeBytes(chunk);
  });

  function addEntry(filename: string, bytes: Uint8Array, compression: number, data: Uint8Array): void {
    const entry: ZipInputFile = { filename, compression, size: bytes.length, crc: computeCrc32(bytes) };
    zip.add(entry);
    entry.ondata?.(null, data as Uint8Array<ArrayBuffer>, true);
  }

  return {
    addText(name: string, text: string): void {
      const bytes = encoder.encode(text);
      addEntry(name, bytes, ZIP_METHODS.deflated, deflateSync(bytes, DEFLATE_OPTIONS));
    },
    addUncompressed: (name: string, bytes: Uint8Array) => addEntry(name, bytes, ZIP_METHODS.stored, bytes),
    /** For text that arrives in parts. Unlike `addText`, it retains its compression buffers until `finish`. */
    openText(name: string) {
      const entry = new ZipDeflate(name, DEFLATE_OPTIONS);
      zip.add(entry);
      return {
        write: (text: string) => entry.push(encoder.encode(text)),
        end: (text: string) => entry.push(encoder.encode(text), true),
      };
    },
    finish: () => zip.end(),
  };
}
