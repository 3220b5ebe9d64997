import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { createProgressReporter, type ProgressListener } from '../../bulkJob';
import { BYTES_PER_MEGABYTE } from '../../readPickedFile';
import { createLimitError, MAX_UNPACKED_MEGABYTES } from '../limits';

/** The chunks of each XML file in an archive, by path. */
export type Parts = Map<string, Uint8Array[]>;

/** Sheet XML inflates about tenfold. */
const PACKED_CHUNK_BYTES = 8 * 1024;

const isXmlPart = (path: string) => /\.(xml|rels)$/.test(path);

function assertUnpackedSize(unpackedBytes: number): void {
  if (unpackedBytes <= MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) return;
  throw createLimitError(
    `unpackedBytes ${unpackedBytes} exceeds ${MAX_UNPACKED_MEGABYTES} MB`,
    `${MAX_UNPACKED_MEGABYTES} MB of data once unpacked`,
  );
}

/** Reads only the archive's directory, and throws if it is missing. */
function sumDeclaredSizes(bytes: Uint8Array): number {
  let declaredBytes = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (isXmlPart(name)) declaredBytes += originalSize;
      return false;
    },
  });
  return declaredBytes;
}

/** Checks the declared size first, to refuse quickly, and the real size as it inflates. */
export async function unpackParts(bytes: Uint8Array, onProgress: ProgressListener): Promise<Parts> {
  assertUnpackedSize(sumDeclaredSizes(bytes));
  const parts: Parts = new Map();
  let unpackedBytes = 0;

  const unzip = new Unzip((file) => {
    if (!isXmlPart(file.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  const reportProgress = createProgressReporter(onProgress);
  for (let offset = 0; offset < bytes.length; offset += PACKED_CHUNK_BYTES) {
    const end = offset + PACKED_CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, end), end >= bytes.length);
    assertUnpackedSize(unpackedBytes);
    await reportProgress(offset / bytes.length);
  }
  return parts;
}
