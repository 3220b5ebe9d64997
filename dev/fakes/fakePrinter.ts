import type { Files } from '../../src/device/files';
import type { Printer } from '../../src/device/printer';
import { writeExportFile } from '../../src/services/exportFile';

/** Exports the HTML itself, under the PDF's name with ".html" appended. */
export function createFakePrinter(files: Files): Printer {
  return {
    printToPdf: ({ html, fileName }) =>
      writeExportFile(files, `${fileName}.html`, (writer) =>
        writer.writeBytes(new TextEncoder().encode(html)),
      ),
  };
}
