/**
 * Text that a spreadsheet could evaluate, after any number of apostrophes. Matching the apostrophes makes
 * the escape reversible for text that already looks escaped.
 */
const FORMULA_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Prefixes an apostrophe to CSV text that could start a formula. */
export function escapeSpreadsheetText(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeSpreadsheetText`. Any other leading apostrophe is kept. */
export function unescapeSpreadsheetText(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
