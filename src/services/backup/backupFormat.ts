import { z } from 'zod';

import type { RecordTableName } from '../../database/backupQueries';
import { MIGRATIONS } from '../../database/migrateDatabase';
import { timestampSchema } from '../../models/recordFields';
import { type Settings, settingsSchema } from '../../models/settings';
import { BYTES_PER_MEGABYTE, decodeUtf8 } from '../readPickedFile';

import { createRefusal, REFUSAL_MESSAGES } from './refusals';

// docs/backup-format.md describes both file formats.

const FORMAT_NAME = 'tiercel-backup';
const SCHEMA_VERSION = MIGRATIONS.length;

export const MAX_FILE_BYTES = 2048 * BYTES_PER_MEGABYTE;
/** Applies to one page or photo. A page in which every text field is at its limit is smaller. */
export const MAX_PART_BYTES = 32 * BYTES_PER_MEGABYTE;

export const MANIFEST_ENTRY_NAME = 'manifest.json';

export function getPageEntryName(tableName: RecordTableName, pageIndex: number): string {
  return `${tableName}/${pageIndex}.json`;
}

const identitySchema = z.object({ format: z.literal(FORMAT_NAME), schemaVersion: z.int().min(1) });
const headerSchema = identitySchema.extend({ exportedAt: timestampSchema, settings: settingsSchema });

export type BackupHeader = z.infer<typeof headerSchema>;

/** A file of either format whose header is valid. Pages and photos are read on demand. */
export interface BackupSource {
  kind: 'zip' | 'json';
  header: BackupHeader;
  pageCounts: Record<RecordTableName, number>;
  /** Returns parsed JSON that is not yet validated. */
  readPage(tableName: RecordTableName, pageIndex: number): unknown;
  /** Returns null when the file holds no photo for `photoUri`. */
  readPhoto(photoUri: string): Uint8Array | null;
}

export function createHeader(settings: Settings, exportedAt: number): BackupHeader {
  return { format: FORMAT_NAME, schemaVersion: SCHEMA_VERSION, exportedAt, settings };
}

/** Checks the version before the other fields, which a newer version may have changed. */
export function parseHeader(value: unknown): BackupHeader {
  const identity = identitySchema.safeParse(value).data;
  if (identity === undefined) throw createRefusal('foreign', `No header with format "${FORMAT_NAME}"`);
  if (identity.schemaVersion > SCHEMA_VERSION) {
    throw createRefusal(
      'newer',
      `schemaVersion ${identity.schemaVersion} exceeds supported version ${SCHEMA_VERSION}`,
    );
  }
  const header = headerSchema.safeParse(value);
  if (!header.success) throw createRefusal('corrupted', `Invalid header: ${z.prettifyError(header.error)}`);
  return header.data;
}

export function assertSizeWithin(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) throw createRefusal('oversized', `sizeBytes ${sizeBytes} exceeds ${maxBytes}`);
}

/** Drops a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  return decodeUtf8(bytes, REFUSAL_MESSAGES.corrupted);
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createRefusal('corrupted', `Invalid JSON: ${String(error)}`);
  }
}
