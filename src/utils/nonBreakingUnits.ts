/** Replaces the spaces inside each weight in `text` with no-break spaces, so that "84 g" stays on one line. */
export function preventUnitBreaks(text: string): string {
  return text.replace(/\d (lb [\d.,]+ oz|oz|g)\b/g, (weight) => weight.replace(/ /g, '\u00a0'));
}
