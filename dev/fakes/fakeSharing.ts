import type { ExportedFile } from '../../src/device/files';
import type { FileType } from '../../src/device/sharing';

import type { FakeFiles } from './fakeFiles';

export interface SharedFile extends FileType {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export function createFakeSharing(files: FakeFiles, onShare?: (file: SharedFile) => void) {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile({ name, uri }: ExportedFile, type: FileType): Promise<void> {
      const bytes = files.exportedFiles.get(uri);
      if (bytes === undefined) throw new Error(`Exported file ${uri} does not exist`);
      const sharedFile = { name, bytes, ...type };
      sharedFiles.push(sharedFile);
      onShare?.(sharedFile);
    },
  };
}
