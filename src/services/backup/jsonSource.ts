import { z } from 'zod';

import { mapRecordTables } from '../../database/backupQueries';
import type { FileReader } from '../../device/files';

import {
  assertSizeWithin,
  type BackupSource,
  decodeText,
  MAX_PART_BYTES,
  parseHeader,
  parseJson,
} from './backupFormat';
import { type ByteRange, JsonScanner, type ScannedArray } from './jsonScanner';
import { createRefusal } from './refusals';

const CHUNK_BYTES = 256 * 1024;
const PREFIX_BYTES = 1024;

const tableIndexesSchema = z.object(mapRecordTables(() => z.tuple([z.int()])));
const manifestSchema = z.object({ pageCounts: z.object({}) });

export function hasJsonObjectPrefix(reader: FileReader): boolean {
  return /^\s*\{\s*("|$)/.test(new TextDecoder().decode(reader.readBytes(0, PREFIX_BYTES)));
}

function readText(reader: FileReader, { start, end }: ByteRange): string {
  assertSizeWithin(end - start, MAX_PART_BYTES);
  return decodeText(reader.readBytes(start, end - start));
}

async function scanArrays(reader: FileReader, onChunk: () => Promise<void>): Promise<ScannedArray[]> {
  const scanner = new JsonScanner();
  for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_BYTES) {
    scanner.scanChunk(reader.readBytes(offset, CHUNK_BYTES), offset);
    await onChunk();
  }
  if (!scanner.isComplete) throw createRefusal('truncated', 'JSON ends inside a value');
  return scanner.arrays;
}

/** Parses the document with each array's elements replaced by its index in `arrays`: {"birds":[0], …}. */
function parseOutline(reader: FileReader, arrays: readonly ScannedArray[]): unknown {
  const elementBytes = arrays.reduce((sum, { start, end }) => sum + end - start, 0);
  assertSizeWithin(reader.sizeBytes - elementBytes, MAX_PART_BYTES);

  let outline = '';
  let start = 0;
  for (const [index, array] of arrays.entries()) {
    outline += `${readText(reader, { start, end: array.start })}${index}`;
    start = array.end;
  }
  return parseJson(outline + readText(reader, { start, end: reader.sizeBytes }));
}

/** Accepts any whitespace and field order, and never holds more than a page of the file in memory. */
export async function openJsonSource(
  reader: FileReader,
  onChunk: () => Promise<void>,
): Promise<BackupSource> {
  const arrays = await scanArrays(reader, onChunk);
  const outline = parseOutline(reader, arrays);
  const header = parseHeader(outline);
  // The iOS Files app unzips a ZIP when it is tapped, which leaves manifest.json to be picked.
  if (manifestSchema.safeParse(outline).success) throw createRefusal('manifest', 'JSON has pageCounts');
  const tableIndexes = tableIndexesSchema.safeParse(outline).data;
  if (tableIndexes === undefined) throw createRefusal('corrupted', 'JSON lacks an array for every table');

  const pages = mapRecordTables((tableName) => arrays[tableIndexes[tableName][0]]?.pages ?? []);
  return {
    kind: 'json',
    header,
    pageCounts: mapRecordTables((tableName) => pages[tableName].length),
    readPage(tableName, pageIndex) {
      const range = pages[tableName][pageIndex];
      if (range === undefined) throw new RangeError(`${tableName} has no pageIndex ${pageIndex}`);
      return parseJson(`[${readText(reader, range)}]`);
    },
    readPhoto: () => null,
  };
}
