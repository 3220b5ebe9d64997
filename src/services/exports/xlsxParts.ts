import { escapeMarkup, XML_DECLARATION } from '../../utils/markup';

import type { CellType, ColumnFormat } from './exportColumns';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIPS_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;

export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
export const SHARED_STRINGS_START = `${XML_DECLARATION}<sst xmlns="${MAIN_NAMESPACE}">`;
export const SHARED_STRINGS_END = '</sst>';

/** Indexes into `cellXfs` of STYLES. */
export const STYLE_INDEXES: Record<CellType | 'header', number> = {
  header: 1,
  text: 2,
  date: 3,
  time: 4,
  number: 5,
  decimal: 6,
};

function formatNumberStyle(formatId: number, alignment: string): string {
  return `<xf xfId="0" fontId="0" numFmtId="${formatId}" applyNumberFormat="1" applyAlignment="1"><alignment vertical="top" ${alignment}/></xf>`;
}

/** `quotePrefix` keeps a text cell from becoming a formula when it is edited. */
const STYLES = `<styleSheet xmlns="${MAIN_NAMESPACE}">
<numFmts count="2">
  <numFmt numFmtId="164" formatCode="yyyy-mm-dd"/>
  <numFmt numFmtId="165" formatCode="hh:mm"/>
</numFmts>
<fonts count="2">
  <font><sz val="11"/><name val="Calibri"/></font>
  <font><b/><sz val="11"/><name val="Calibri"/></font>
</fonts>
<fills count="2">
  <fill><patternFill patternType="none"/></fill>
  <fill><patternFill patternType="gray125"/></fill>
</fills>
<borders count="2"><border/><border><left/><right/><top/><bottom style="thin"/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="7">
  <xf xfId="0" fontId="0" numFmtId="0"/>
  <xf xfId="0" fontId="1" numFmtId="0" borderId="1" applyFont="1" applyBorder="1"/>
  <xf xfId="0" fontId="0" numFmtId="0" quotePrefix="1" applyAlignment="1"><alignment vertical="top" wrapText="1"/></xf>
  ${formatNumberStyle(164, 'horizontal="left"')}
  ${formatNumberStyle(165, 'horizontal="left"')}
  ${formatNumberStyle(0, 'horizontal="right" indent="2"')}
  ${formatNumberStyle(2, 'horizontal="right" indent="2"')}
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** `rowCount` includes the header row. */
export interface SheetSize {
  name: string;
  columnCount: number;
  rowCount: number;
}

interface Part {
  path: string;
  type: 'worksheet' | 'styles' | 'sharedStrings';
}

export function getSheetPath(sheetIndex: number): string {
  return `xl/worksheets/sheet${sheetIndex + 1}.xml`;
}

/** `columnIndex` is below 26. */
export function getColumnLetter(columnIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + columnIndex);
}

/** Freezes the header row. */
export function formatSheetStart(columns: readonly ColumnFormat[]): string {
  const widths = columns.map(
    ({ width }, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return (
    `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">` +
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><sheetViews><sheetView workbookViewId="0">' +
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>' +
    `<cols>${widths.join('')}</cols><sheetData>`
  );
}

/** Adds filter buttons, and prints the sheet one landscape page wide. */
export function formatSheetEnd({ columnCount, rowCount }: SheetSize): string {
  return (
    `</sheetData><autoFilter ref="A1:${getColumnLetter(columnCount - 1)}${rowCount}"/>` +
    '<pageSetup orientation="landscape" fitToHeight="0"/></worksheet>'
  );
}

/** Characters that XML forbids or normalizes, and the underscore of text that resembles an escape. */
const ESCAPED_CHARACTER_PATTERN = /[^\t\n\u0020-\uFFFD]|_(?=x[0-9a-f]{4})/gi;

export function formatSharedString(text: string): string {
  const escapedText = text.replace(
    ESCAPED_CHARACTER_PATTERN,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
  return `<si><t xml:space="preserve">${escapeMarkup(escapedText)}</t></si>`;
}

function formatRelationships(relationships: readonly { type: string; target: string }[]): string {
  const elements = relationships.map(
    ({ type, target }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

function formatContentTypes(parts: readonly Part[]): string {
  const overrides = [{ path: 'xl/workbook.xml', type: 'sheet.main' }, ...parts].map(
    ({ path, type }) =>
      `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  return (
    `<Types xmlns="${SCHEMAS}/package/2006/content-types">` +
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
    `<Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`
  );
}

/** LibreOffice shows the buttons of an `autoFilter` only when this name is defined. */
function formatFilterName({ name, columnCount, rowCount }: SheetSize, sheetIndex: number): string {
  const range = `${name}!$A$1:$${getColumnLetter(columnCount - 1)}$${rowCount}`;
  return `<definedName name="_xlnm._FilterDatabase" localSheetId="${sheetIndex}" hidden="1">${range}</definedName>`;
}

function formatWorkbook(sheets: readonly SheetSize[]): string {
  const elements = sheets.map(
    ({ name }, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return (
    `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIPS_NAMESPACE}">` +
    `<bookViews><workbookView/></bookViews><sheets>${elements.join('')}</sheets>` +
    `<definedNames>${sheets.map(formatFilterName).join('')}</definedNames></workbook>`
  );
}

/** Returns the XML by path of every part but the sheets and the shared strings. */
export function createPackageParts(sheets: readonly SheetSize[]): Record<string, string> {
  const parts: Part[] = [
    ...sheets.map((_, index): Part => ({ path: getSheetPath(index), type: 'worksheet' })),
    { path: 'xl/styles.xml', type: 'styles' },
    { path: SHARED_STRINGS_PATH, type: 'sharedStrings' },
  ];
  const relationships = parts.map(({ path, type }) => ({ type, target: path.replace('xl/', '') }));
  return {
    '[Content_Types].xml': XML_DECLARATION + formatContentTypes(parts),
    '_rels/.rels':
      XML_DECLARATION + formatRelationships([{ type: 'officeDocument', target: 'xl/workbook.xml' }]),
    'xl/workbook.xml': XML_DECLARATION + formatWorkbook(sheets),
    'xl/_rels/workbook.xml.rels': XML_DECLARATION + formatRelationships(relationships),
    'xl/styles.xml': XML_DECLARATION + STYLES,
  };
}
