/** Random access to a file that the user picked. */
export interface FileReader {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface PickedFile {
  name: string;
  /** The caller closes the reader. A file can be opened more than once. */
  open(): FileReader;
}

export interface ExportedFile {
  name: string;
  uri: string;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): void;
  /** The file exists under its name only after this resolves. */
  commit(): Promise<ExportedFile>;
  /** Deletes the partial file. */
  abort(): void;
}

export interface Files {
  /** Resolves to null when the user cancels. Otherwise, files picked earlier can no longer be opened. */
  pickFile(): Promise<PickedFile | null>;
  /** Creates a file that stays in the cache directory for at least a day. `name` has no path separator. */
  createExportFile(name: string): FileWriter;
  /** Deletes every export, and every copy that a picker or the printer left. */
  clearCache(): Promise<void>;
}
