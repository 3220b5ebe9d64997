/** Replaces the spaces inside each quantity in `text` with no-break spaces, so that "84 g" stays on one line. */
export function preventUnitBreaks(text: string): string {
  return text.replace(/\d (lb [\d.,]+ oz|oz|g|km|mi|h|min)\b/g, (quantity) =>
    quantity.replace(/ /g, '\u00a0'),
  );
}
