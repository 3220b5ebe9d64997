/** Joins the parts that are present: "Bracken · Fed 70 g". */
export function joinDetails(parts: readonly (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the suggestions that contain `text` in any case, or none once `text` equals a suggestion. */
export function findSuggestions(suggestions: readonly string[], text: string): string[] {
  if (suggestions.includes(text)) return [];
  const query = text.trim().toLowerCase();
  return suggestions.filter((suggestion) => suggestion.toLowerCase().includes(query));
}

/** Returns `recent`, then `defaults`, without items that repeat an earlier one in another case. */
export function mergeSuggestions(recent: readonly string[], defaults: readonly string[]): string[] {
  const suggestions = [...recent, ...defaults];
  const keys = suggestions.map((suggestion) => suggestion.toLowerCase());
  return suggestions.filter((suggestion, index) => keys.indexOf(suggestion.toLowerCase()) === index);
}
