import type { ExportedFile } from './files';

export interface Printer {
  /** Renders `html` to a PDF in the cache directory. Images must be base64 data URIs. */
  printToPdf(html: string, fileName: string): Promise<ExportedFile>;
}
