import writeXlsxFile from 'write-excel-file/universal-single-thread';

/** A Date is a date cell with the clock time of its UTC fields. On 31 December 1899 it is a time cell. */
export type WorkbookValue = string | number | Date | null;

/** Writes an XLSX file with a library that is independent of the app's reader and exporter. */
export async function createWorkbookBytes(
  rowsBySheetName: Record<string, WorkbookValue[][]>,
): Promise<Uint8Array> {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy hh:mm',
  }));
  const blob = await writeXlsxFile(sheets).toBlob();
  return new Uint8Array(await blob.arrayBuffer());
}
