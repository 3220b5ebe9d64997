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
const ENCRYPTED_FLAG = 1;

const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;

export interface ZipEntry {
  name: string;
  method: number;
  isEncrypted: boolean;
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

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function findEndRecord(reader: FileReader): number {
  const tailBytes = Math.min(reader.sizeBytes, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tailOffset = reader.sizeBytes - tailBytes;
  const tail = readView(reader, tailOffset, tailBytes);
  for (let offset = tailBytes - END_RECORD_BYTES; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD_SIGNATURE) return tailOffset + offset;
  }
  throw createRefusal('truncated', 'ZIP has no end of central directory record');
}

/** Some tools write ZIP64 records whatever the size of the archive. */
function readEndRecord(reader: FileReader) {
  const endOffset = findEndRecord(reader);
  const locator = readView(reader, Math.max(0, endOffset - ZIP64_LOCATOR_BYTES), ZIP64_LOCATOR_BYTES);
  if (locator.getUint32(0, true) === ZIP64_LOCATOR_SIGNATURE) {
    const record = readView(reader, getUint64(locator, 8), ZIP64_END_RECORD_BYTES);
    return {
      entryCount: getUint64(record, 32),
      directoryBytes: getUint64(record, 40),
      directoryOffset: getUint64(record, 48),
    };
  }
  const record = readView(reader, endOffset, END_RECORD_BYTES);
  return {
    entryCount: record.getUint16(10, true),
    directoryBytes: record.getUint32(12, true),
    directoryOffset: record.getUint32(16, true),
  };
}

/** Returns the values of the ZIP64 field among an entry's extra fields. */
function listZip64Values(extraFields: DataView): number[] {
  const values: number[] = [];
  for (let start = 0; start + 4 <= extraFields.byteLength;) {
    const end = Math.min(extraFields.byteLength, start + 4 + extraFields.getUint16(start + 2, true));
    if (extraFields.getUint16(start, true) === ZIP64_EXTRA_FIELD_ID) {
      for (let offset = start + 4; offset + 8 <= end; offset += 8)
        values.push(getUint64(extraFields, offset));
    }
    start = end;
  }
  return values;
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

function readDirectoryEntry(reader: FileReader, offset: number): { entry: ZipEntry; nextOffset: number } {
  const header = readView(reader, offset, DIRECTORY_HEADER_BYTES);
  const nameOffset = offset + DIRECTORY_HEADER_BYTES;
  const nameBytes = header.getUint16(28, true);
  const extraBytes = header.getUint16(30, true);
  const name = new TextDecoder().decode(readRange(reader, nameOffset, nameBytes));
  const zip64Values = listZip64Values(readView(reader, nameOffset + nameBytes, extraBytes));

  function getWideField(fieldOffset: number): number {
    const value = header.getUint32(fieldOffset, true);
    return value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value;
  }
  // In the order of the ZIP64 extra field.
  const sizeBytes = getWideField(24);
  const compressedBytes = getWideField(20);
  const localHeaderOffset = getWideField(42);

  return {
    entry: {
      // Windows PowerShell separates directories with backslashes.
      name: name.replace(/\\/g, '/'),
      method: header.getUint16(10, true),
      isEncrypted: (header.getUint16(8, true) & ENCRYPTED_FLAG) !== 0,
      crc: header.getInt32(16, true),
      compressedBytes,
      sizeBytes,
      dataOffset: getDataOffset(reader, localHeaderOffset, name),
    },
    nextOffset: nameOffset + nameBytes + extraBytes + header.getUint16(32, true),
  };
}

/** Returns the entries by name. */
export function readDirectory(reader: FileReader): Map<string, ZipEntry> {
  const { entryCount, directoryBytes, directoryOffset } = readEndRecord(reader);
  const entries = new Map<string, ZipEntry>();
  let offset = directoryOffset;
  for (let index = 0; index < entryCount; index += 1) {
    const { entry, nextOffset } = readDirectoryEntry(reader, offset);
    entries.set(entry.name, entry);
    offset = nextOffset;
  }
  // A damaged count or length would otherwise hide an entry, such as a photo.
  if (offset !== directoryOffset + directoryBytes) {
    throw createRefusal('corrupted', `${entryCount} entries do not fill directoryBytes ${directoryBytes}`);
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

export function readEntryBytes(reader: FileReader, entry: ZipEntry): Uint8Array {
  if (entry.isEncrypted || !Object.values(ZIP_METHODS).includes(entry.method)) {
    throw createRefusal(
      'unsupported',
      `${entry.name} is encrypted or has unsupported method ${entry.method}`,
    );
  }
  assertSizeWithin(Math.max(entry.sizeBytes, entry.compressedBytes), MAX_PART_BYTES);
  const data = readRange(reader, entry.dataOffset, entry.compressedBytes);
  const bytes = entry.method === ZIP_METHODS.stored ? data : inflateEntry(entry, data);
  if (computeCrc32(bytes) !== entry.crc) throw createRefusal('corrupted', `CRC mismatch in ${entry.name}`);
  return bytes;
}
