import { UserFacingError } from '../../../models/errors';
import type { Sheet } from '../../../models/import/sheet';
import type { ProgressListener } from '../../bulkJob';

import { type CellStyle, decodeXlsxText, parseNumberFormat } from './cellValues';
import { createPartReader, type PartReader } from './partReader';
import { readSheetRows } from './readSheetRows';

/** Returns the id, kind and archive path of each part that the workbook refers to. */
async function readRelationships(readPart: PartReader) {
  const relationships: { id?: string; kind?: string; path: string }[] = [];
  await readPart('xl/_rels/workbook.xml.rels', {
    onOpenTag(_name, { Id: id, Type: type, Target: target }) {
      if (target === undefined) return;
      const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
      relationships.push({ id, kind: type?.split('/').pop(), path });
    },
  });
  return relationships;
}

/** Hidden sheets come last, so that a visible one is suggested first. */
async function readSheetList(readPart: PartReader) {
  const sheetEntries: { name: string; relationshipId?: string; isHidden: boolean }[] = [];
  let uses1904Dates = false;
  await readPart('xl/workbook.xml', {
    onOpenTag(name, attributes) {
      if (name === 'workbookPr' && attributes.date1904 !== undefined) {
        uses1904Dates = ['1', 'true'].includes(attributes.date1904);
      } else if (name === 'sheet') {
        const relationshipId = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
        const isHidden = (attributes.state ?? 'visible') !== 'visible';
        sheetEntries.push({ name: attributes.name ?? '', relationshipId, isHidden });
      }
    },
  });
  sheetEntries.sort((first, second) => Number(first.isHidden) - Number(second.isHidden));
  return { sheetEntries, uses1904Dates };
}

async function readSharedStrings(readPart: PartReader, path: string): Promise<string[]> {
  const sharedStrings: string[] = [];
  let runs: string[] = [];
  await readPart(path, {
    onCloseTag(name, text) {
      if (name === 't') runs.push(text);
      // The run just read was a phonetic guide, which is not part of the text.
      if (name === 'rPh') runs.pop();
      if (name !== 'si') return;
      sharedStrings.push(decodeXlsxText(runs.join('')).trim());
      runs = [];
    },
  });
  return sharedStrings;
}

async function readStyles(readPart: PartReader, path: string): Promise<CellStyle[]> {
  const formatCodesById = new Map<string | undefined, string | undefined>();
  const styles: CellStyle[] = [];
  let isInCellStyles = false;
  await readPart(path, {
    onOpenTag(name, { numFmtId, formatCode }) {
      if (name === 'numFmt') formatCodesById.set(numFmtId, formatCode);
      if (name === 'cellXfs') isInCellStyles = true;
      if (name === 'xf' && isInCellStyles)
        styles.push(parseNumberFormat(Number(numFmtId), formatCodesById.get(numFmtId)));
    },
  });
  return styles;
}

async function readSheets(readPart: PartReader): Promise<Sheet[]> {
  const relationships = await readRelationships(readPart);
  const { sheetEntries, uses1904Dates } = await readSheetList(readPart);
  const stringsPath = relationships.find(({ kind }) => kind === 'sharedStrings')?.path;
  const stylesPath = relationships.find(({ kind }) => kind === 'styles')?.path;
  const tables = {
    sharedStrings: stringsPath === undefined ? [] : await readSharedStrings(readPart, stringsPath),
    styles: stylesPath === undefined ? [] : await readStyles(readPart, stylesPath),
    uses1904Dates,
  };

  const sheets: Sheet[] = [];
  for (const { name, relationshipId } of sheetEntries) {
    const part = relationships.find(({ id }) => id === relationshipId);
    if (part?.kind === 'worksheet')
      sheets.push({ name, rows: await readSheetRows(readPart, part.path, tables) });
  }
  return sheets;
}

/** Streams the workbook, because read-excel-file parses in one call that blocks the screen for seconds. */
export async function readXlsx(bytes: Uint8Array, onProgress?: ProgressListener): Promise<Sheet[]> {
  try {
    return await readSheets(createPartReader(bytes, onProgress));
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    throw new UserFacingError(
      `Invalid XLSX archive: ${String(error)}`,
      'This file is damaged, or is not an Excel workbook. Save it as XLSX or “CSV UTF-8” and try again.',
      { cause: error },
    );
  }
}
