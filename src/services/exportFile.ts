import { lightFormat } from 'date-fns/lightFormat';

import type { ExportedFile, Files, FileWriter } from '../device/files';

/** Returns, for example, "Tiercel-Bracken-weights-2027-01-14.csv". `subject` may be user text. */
export function createExportFileName(subject: string, timestamp: number, extension: string): string {
  const safeSubject = subject.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-').replace(/^-|-$/g, '');
  return `Tiercel-${safeSubject}-${lightFormat(timestamp, 'yyyy-MM-dd')}.${extension}`;
}

/** Commits the file when `writeContent` resolves, and deletes the partial file when it rejects. */
export async function writeExportFile(
  files: Files,
  name: string,
  writeContent: (writer: FileWriter) => Promise<void> | void,
): Promise<ExportedFile> {
  const writer = files.createExportFile(name);
  try {
    await writeContent(writer);
  } catch (error) {
    writer.abort();
    throw error;
  }
  return writer.commit();
}
