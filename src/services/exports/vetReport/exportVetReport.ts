import type { ExportedFile } from '../../../device/files';
import type { PageLayout } from '../../../device/printer';
import type { Bird } from '../../../models/bird';
import type { Formatter } from '../../../utils/formatter';
import type { AppContext } from '../../dependencies';
import { createExportFileName } from '../../exportFile';

import { loadVetReport } from './loadVetReport';
import { renderVetReport } from './renderVetReport';

const A4_PAGE: PageLayout = { widthPt: 595, heightPt: 842, marginPt: 42 };
const LETTER_PAGE: PageLayout = { widthPt: 612, heightPt: 792, marginPt: 42 };
const LETTER_REGION_PATTERN = /-(US|CA|MX)\b/;

export async function exportVetReport(
  context: Pick<AppContext, 'database' | 'photoStore' | 'printer'>,
  bird: Bird,
  formatter: Formatter,
): Promise<ExportedFile> {
  const page = LETTER_REGION_PATTERN.test(formatter.locale.languageTag) ? LETTER_PAGE : A4_PAGE;
  return context.printer.printToPdf({
    html: renderVetReport(await loadVetReport(context, bird), formatter, page),
    page,
    fileName: createExportFileName(`${bird.name} vet report`, Date.now(), 'pdf'),
  });
}
