const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Control characters, unpaired surrogates and noncharacters, which XML 1.0 cannot represent. */
const NON_XML_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** Escapes element text or an attribute value for XML or HTML. Drops the characters that XML forbids. */
export function escapeMarkup(text: string): string {
  return text.replace(NON_XML_PATTERN, '').replace(/[&<>"']/g, (character) => ENTITIES[character] ?? '');
}
