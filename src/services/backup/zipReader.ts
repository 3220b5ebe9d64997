import { buf as computeCrc32 } from 'crc-32';
import { inflateSync } from 'fflate';

import type { FileReader } from '../../device/files';

import { assertSizeWithin, MAX_PART_BYTES } from './backupFormat';
import { createRefusal } from './refusals';

// fflate's readers check no CRC, and need either the whole archive in memory or its entries in order.
// The offsets below are those of PKWARE's APPNOTE, section 4.3.

export const ZIP_METHODS = { stored: 0, deflated: 8 };

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const DIRECTORY_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;

export interface ZipEntry {
  name: string;
  method: number;
  crc: number;
  dataOffset: number;
  compressedBytes: number;
  sizeBytes: number;
}

export function hasZipSignature(reader: FileReader): boolean {
  return String.fromCharCode(...reader.readBytes(0, 2)) === 'PK';
}

function readRange(reader: FileReader, offset: number, length: number): Uint8Array {
  if (offset + length > reader.sizeBytes) {
    throw createRefusal('corrupted', `Range ${offset}+${length} exceeds sizeBytes ${reader.sizeBytes}`);
  }
  return reader.readBytes(offset, length);
}

function readView(reader: FileReader, offset: number, length: number): DataView {
  const bytes = readRange(reader, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readEndRecord(reader: FileReader): { entryCount: number; directoryOffset: number } {
  const tailBytes = Math.min(reader.sizeBytes, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tail = readView(reader, reader.sizeBytes - tailBytes, tailBytes);
  for (let offset = tailBytes - END_RECORD_BYTES; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      const entryCount = tail.getUint16(offset + 10, true);
      return { entryCount, directoryOffset: tail.getUint32(offset + 16, true) };
    }
  }
  throw createRefusal('truncated', 'ZIP has no end of central directory record');
}

/** No CRC covers an entry's name, so the local copy of the name is compared with the directory's. */
function getDataOffset(reader: FileReader, localHeaderOffset: number, name: string): number {
  const header = readView(reader, localHeaderOffset, LOCAL_HEADER_BYTES);
  const nameOffset = localHeaderOffset + LOCAL_HEADER_BYTES;
  const nameBytes = header.getUint16(26, true);
  if (new TextDecoder().decode(readRange(reader, nameOffset, nameBytes)) !== name) {
    throw createRefusal('corrupted', `Local header at offset ${localHeaderOffset} is not that of ${name}`);
  }
  return nameOffset + nameBytes + header.getUint16(28, true);
}

export function readDirectory(reader: FileReader): Map<string, ZipEntry> {
  const { entryCount, directoryOffset } = readEndRecord(reader);
  const entries = new Map<string, ZipEntry>();
  let offset = directoryOffset;
  for (let index = 0; index < entryCount; index += 1) {
    const header = readView(reader, offset, DIRECTORY_HEADER_BYTES);
    const nameBytes = header.getUint16(28, true);
    const name = new TextDecoder().decode(readRange(reader, offset + DIRECTORY_HEADER_BYTES, nameBytes));
    entries.set(name, {
      name,
      method: header.getUint16(10, true),
      crc: header.getInt32(16, true),
      compressedBytes: header.getUint32(20, true),
      sizeBytes: header.getUint32(24, true),
      dataOffset: getDataOffset(reader, header.getUint32(42, true), name),
    });
    const extraAndCommentBytes = header.getUint16(30, true) + header.getUint16(32, true);
    offset += DIRECTORY_HEADER_BYTES + nameBytes + extraAndCommentBytes;
  }
  return entries;
}

/** The output buffer is fixed, so an entry cannot expand beyond its declared size. */
function inflateEntry({ name, sizeBytes }: ZipEntry, data: Uint8Array): Uint8Array {
  try {
    return inflateSync(data, { out: new Uint8Array(sizeBytes) });
  } catch (error) {
    throw createRefusal('corrupted', `Cannot inflate ${name}: ${String(error)}`);
  }
}

function readEntryBytes(reader: FileReader, entry: ZipEntry): Uint8Array {
  assertSizeWithin(Math.max(entry.sizeBytes, entry.compressedBytes), MAX_PART_BYTES);
  const data = readRange(reader, entry.dataOffset, entry.compressedBytes);
  const bytes = entry.method === ZIP_METHODS.stored ? data : inflateEntry(entry, data);
  if (computeCrc32(bytes) !== entry.crc) throw createRefusal('corrupted', `CRC mismatch in ${entry.name}`);
  return bytes;
}

/** Returns a function that reads and verifies one entry, or returns null when there is none of that name. */
export function createZipReader(reader: FileReader): (name: string) => Uint8Array | null {
  const entries = readDirectory(reader);
  return (name) => {
    const entry = entries.get(name);
    return entry === undefined ? null : readEntryBytes(reader, entry);
  };
}
