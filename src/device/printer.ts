import type { ExportedFile } from './files';

/** In points, of which there are 72 to the inch. */
export interface PageLayout {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export interface PrintRequest {
  /** Images must be base64 data URIs. Android takes the margins from its `@page` rule, not from `page`. */
  html: string;
  page: PageLayout;
  fileName: string;
}

export interface Printer {
  /** Renders a PDF in the cache directory. */
  printToPdf(request: PrintRequest): Promise<ExportedFile>;
}
