import type { ExportedFile } from './files';

export interface FileType {
  mimeType: string;
  /** The Uniform Type Identifier, for iOS. */
  uti: string;
}

export interface Sharing {
  /** Also resolves when the user cancels the share sheet. */
  shareFile(file: ExportedFile, type: FileType): Promise<void>;
}
