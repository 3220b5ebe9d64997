import type { PageLayout } from '../../../device/printer';
import { lightPalette as palette } from '../../../theme/palettes';
import type { Html } from '../../../utils/markup';

const FONT_FAMILY = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

/** Escapes every character, so that no text can end the string or the style element. */
function formatCssString(text: string): string {
  return `"${Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `).join('')}"`;
}

/** The page footer appears only where the web view supports page margin boxes. */
export function renderStyles(page: PageLayout, footerText: string): Html {
  const footerStyle = `font: 8pt ${FONT_FAMILY}; color: ${palette.textSecondary};`;
  return {
    markup: `<style>
@page {
  size: ${page.widthPt}pt ${page.heightPt}pt;
  margin: ${page.marginPt}pt;
  @bottom-left { content: ${formatCssString(footerText)}; ${footerStyle} }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); white-space: nowrap; ${footerStyle} }
}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  font: 9.5pt/1.35 ${FONT_FAMILY};
  font-variant-numeric: tabular-nums;
  color: ${palette.text};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
h1 { font-size: 22pt; line-height: 1.1; }
h2 { font-size: 12pt; }
dt, th, .overline { font-size: 7.5pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
dt, th, .secondary { color: ${palette.textSecondary}; }
.overline { color: ${palette.accentText}; }
.nowrap, th { white-space: nowrap; }
.user-text { white-space: pre-wrap; }
.under, .abnormal { color: ${palette.bandUnder}; font-weight: 600; }
.in { color: ${palette.bandIn}; }
.over { color: ${palette.bandOver}; font-weight: 600; }

.masthead { display: flex; align-items: center; gap: 6pt; padding-bottom: 6pt; border-bottom: 2pt solid ${palette.accent}; }
.masthead svg { width: 20pt; height: 20pt; fill: ${palette.accentText}; }
.masthead .overline { flex: 1; font-size: 9pt; }
.profile { display: flex; gap: 16pt; margin-top: 14pt; }
.profile > div { flex: 1; }
.profile img { width: 104pt; height: 104pt; object-fit: cover; border-radius: 6pt; }
.species { margin-top: 2pt; font-size: 12pt; }
.identity { display: flex; flex-wrap: wrap; gap: 6pt 22pt; margin-top: 10pt; }

section { margin-top: 18pt; }
.heading { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; margin-bottom: 6pt; break-after: avoid; }
.figures { display: flex; flex-wrap: wrap; gap: 6pt; margin-bottom: 8pt; }
.figures > div { flex: 1 1 auto; padding: 7pt 10pt; border: 0.5pt solid ${palette.border}; border-radius: 6pt; }
.figure { font-size: 13pt; font-weight: 700; }
.chart { display: block; width: 100%; break-inside: avoid; }
.caption { margin-top: 4pt; font-size: 8pt; }

table { width: 100%; border-collapse: collapse; font-size: 9pt; }
th, td { padding: 3pt 10pt 3pt 0; text-align: left; vertical-align: top; }
th { border-bottom: 1pt solid ${palette.text}; }
td:not(.fill) { overflow-wrap: normal; }
tbody { border-bottom: 0.5pt solid ${palette.border}; break-inside: avoid; }
tbody.long { break-inside: auto; }
.number { text-align: right; white-space: nowrap; }
.detail td { padding-top: 0; }
</style>`,
  };
}
