import type { Files, PickedFile } from '../../src/device/files';

import { createFakeControl } from './fakeControl';

export function createMemoryFile(name: string, bytes: Uint8Array): PickedFile {
  return {
    name,
    open: () => ({
      sizeBytes: bytes.length,
      readBytes: (offset, length) => bytes.slice(offset, offset + length),
      close: () => undefined,
    }),
  };
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Keeps exports in memory. */
export function createFakeFiles() {
  const control = createFakeControl('File storage', ['available', 'full']);
  /** Exported bytes by file name, which is also the fake's URI. */
  const exportedFiles = new Map<string, Uint8Array<ArrayBuffer>>();
  /** What the next calls of `pickFile` return; an empty queue is a cancelled picker. */
  const pickQueue: PickedFile[] = [];

  const files: Files = {
    pickFile: async () => pickQueue.shift() ?? null,
    createExportFile(name) {
      let chunks: Uint8Array[] = [];
      return {
        writeBytes(bytes) {
          if (control.mode === 'full') throw new Error(`ENOSPC: cannot write ${name}`);
          chunks.push(bytes.slice());
        },
        async commit() {
          exportedFiles.set(name, concatenateChunks(chunks));
          return { name, uri: name };
        },
        abort() {
          chunks = [];
        },
      };
    },
    clearCache: async () => exportedFiles.clear(),
  };
  return { ...files, control, exportedFiles, pickQueue };
}

export type FakeFiles = ReturnType<typeof createFakeFiles>;
