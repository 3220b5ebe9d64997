import type { WeightTargets } from '../../../models/bird';
import type { WeightPoint } from '../../../models/weightHistory';
import { BAND_COLOR_NAMES, lightPalette as palette, TINT_OPACITY } from '../../../theme/palettes';
import type { Formatter } from '../../../utils/formatter';
import { html, type Html } from '../../../utils/markup';
import { buildWeightChartGeometry } from '../../../utils/weightChartGeometry';

const SIZE = { width: 680, height: 190, fontSize: 11 };

/** `points` is oldest first and not empty. */
export function renderWeightChart(points: WeightPoint[], targets: WeightTargets, formatter: Formatter): Html {
  const { plot, bandRect, gridLines, labels, linePath, markers } = buildWeightChartGeometry({
    ...SIZE,
    points,
    targets,
    // "Today" would be wrong by the time that the report is read.
    formatter: { ...formatter, formatDay: formatter.formatDate },
  });

  const band =
    bandRect &&
    html`<rect x="${bandRect.x}" y="${bandRect.y}" width="${bandRect.width}" height="${bandRect.height}" />`;
  const grid = gridLines.map(({ y, isTarget }) => {
    const color = isTarget ? palette.bandIn : palette.border;
    return html`<path d="M${plot.left} ${y}H${plot.right}" stroke="${color}" />`;
  });
  const texts = labels.map(
    ({ text, x, y, anchor }) => html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
  const dots = markers.map(({ x, y, status }) => {
    const color = palette[status === null ? 'text' : BAND_COLOR_NAMES[status]];
    return html`<circle cx="${x}" cy="${y}" r="2.4" fill="${color}" />`;
  });

  return html`
    <svg class="chart" role="img" aria-label="Weight chart" viewBox="0 0 ${SIZE.width} ${SIZE.height}">
      <g fill="${palette.bandIn}" fill-opacity="${TINT_OPACITY}">${band}</g>
      <g stroke-width="0.7" stroke-dasharray="3 3">${grid}</g>
      <g font-size="${SIZE.fontSize}" fill="${palette.textSecondary}">${texts}</g>
      <path d="${linePath}" fill="none" stroke="${palette.text}" stroke-width="1.2" stroke-linejoin="round" />
      ${dots}
    </svg>
  `;
}
