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

/** Markup that is already escaped. Only `html` and constants create it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | readonly Html[] | string | number | null | false;

function formatHtmlValue(value: HtmlValue | undefined): string {
  if (value === undefined || value === null || value === false) return '';
  if (typeof value !== 'object') return escapeMarkup(String(value));
  return 'markup' in value ? value.markup : value.map(formatHtmlValue).join('');
}

/** A template tag that escapes every string value. Null and false render nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + formatHtmlValue(values[index])).join('') };
}
