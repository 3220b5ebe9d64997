import { buf as computeCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import { SaxesParser } from 'saxes';

import { readDirectory, ZIP_METHODS, type ZipEntry } from '../../backup/zipReader';
import { createProgressReporter, type ProgressListener } from '../../bulkJob';
import { BYTES_PER_MEGABYTE } from '../../readPickedFile';
import { createLimitError, MAX_UNPACKED_MEGABYTES } from '../limits';

/** Sheet XML inflates about tenfold. */
const PACKED_CHUNK_BYTES = 8 * 1024;

/** Tag names have no namespace prefix. */
interface XmlHandlers {
  onOpenTag?(name: string, attributes: Record<string, string | undefined>): void;
  /** `text` is the element's content, if it has no child elements. */
  onCloseTag?(name: string, text: string): void;
}

/** Parses the part at `path`, and rejects if it is missing or malformed. */
export type PartReader = (path: string, handlers: XmlHandlers) => Promise<void>;

const removePrefix = (name: string) => name.slice(name.indexOf(':') + 1);

function createParser({ onOpenTag, onCloseTag }: XmlHandlers) {
  const parser = new SaxesParser({ xmlns: false, position: false });
  let content = '';
  parser.on('opentag', ({ name, attributes }) => {
    content = '';
    onOpenTag?.(removePrefix(name), attributes);
  });
  parser.on('text', (text) => (content += text));
  parser.on('cdata', (text) => (content += text));
  parser.on('closetag', ({ name }) => onCloseTag?.(removePrefix(name), content));
  return parser;
}

/** Backup's refusals are worded for backups, so a damaged directory becomes a plain Error. */
function listXmlEntries(bytes: Uint8Array): ZipEntry[] {
  const readBytes = (offset: number, length: number) => bytes.subarray(offset, offset + length);
  try {
    const entries = readDirectory({ sizeBytes: bytes.length, readBytes, close: () => undefined });
    return [...entries.values()].filter(({ name }) => /\.(xml|rels)$/.test(name));
  } catch (error) {
    throw new Error(`Invalid ZIP directory: ${String(error)}`, { cause: error });
  }
}

/** Yields an entry's bytes in chunks. Throws once they exceed its declared size, or if its CRC differs. */
function* unpackEntry(bytes: Uint8Array, entry: ZipEntry): Generator<Uint8Array> {
  const data = bytes.subarray(entry.dataOffset, entry.dataOffset + entry.compressedBytes);
  const chunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => chunks.push(chunk));
  let unpackedBytes = 0;
  let crc = 0;

  for (let offset = 0; offset < data.length; offset += PACKED_CHUNK_BYTES) {
    const packedChunk = data.subarray(offset, offset + PACKED_CHUNK_BYTES);
    if (entry.method === ZIP_METHODS.stored) chunks.push(packedChunk);
    else inflater.push(packedChunk, offset + PACKED_CHUNK_BYTES >= data.length);

    for (const chunk of chunks.splice(0)) {
      unpackedBytes += chunk.length;
      if (unpackedBytes > entry.sizeBytes)
        throw new Error(`${entry.name} exceeds sizeBytes ${entry.sizeBytes}`);
      crc = computeCrc32(chunk, crc);
      yield chunk;
    }
  }
  if (crc !== entry.crc) throw new Error(`CRC mismatch in ${entry.name}`);
}

/** Refuses an archive above the unpacked limit. The reader lets the screen render between chunks. */
export function createPartReader(bytes: Uint8Array, onProgress?: ProgressListener): PartReader {
  const entries = listXmlEntries(bytes);
  const totalBytes = entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  if (totalBytes > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw createLimitError(
      `Unpacked totalBytes ${totalBytes} exceeds ${MAX_UNPACKED_MEGABYTES} MB`,
      `${MAX_UNPACKED_MEGABYTES} MB of data once unpacked`,
    );
  }
  const reportProgress = createProgressReporter(onProgress);
  let parsedBytes = 0;

  return async (path, handlers) => {
    const entry = entries.find(({ name }) => name.toLowerCase() === path.toLowerCase());
    if (entry === undefined) throw new Error(`Archive has no part ${path}`);
    const parser = createParser(handlers);
    const decoder = new TextDecoder();
    for (const chunk of unpackEntry(bytes, entry)) {
      parser.write(decoder.decode(chunk, { stream: true }));
      parsedBytes += chunk.length;
      await reportProgress(parsedBytes / totalBytes);
    }
    parser.close();
  };
}
