import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { getBand } from '../../../models/band';
import { getWeightExtent } from '../../../models/weightHistory';
import type { WeightLog } from '../../../models/weightLog';
import type { Formatter } from '../../../utils/formatter';
import { html, type Html } from '../../../utils/markup';

import type { VetReport } from './loadVetReport';
import { renderWeightChart } from './reportChart';
import { renderBandDeviation } from './reportTables';

const CHANGE_DAY_COUNT = 7;

function renderFigure(label: string, value: string, detail: Html | string): Html {
  return html`
    <div>
      <dt>${label}</dt>
      <dd class="figure">${value}</dd>
      <dd class="secondary">${detail}</dd>
    </div>
  `;
}

/** Doses are calculated from metric weight, so grams appear whichever unit the falconer uses. */
function formatWeightWithGrams(weightG: number, formatter: Formatter): string {
  const weight = formatter.formatWeight(weightG);
  return formatter.weightUnit === 'g' ? weight : `${weight} (${formatter.formatDecimal(weightG, 0)} g)`;
}

/** Compares with the last weight that is at least CHANGE_DAY_COUNT days older, or else the oldest listed. */
function renderChange(latest: WeightLog, weightLogs: WeightLog[], formatter: Formatter): Html | null {
  const baseline =
    weightLogs.find(
      ({ loggedAt }) => differenceInCalendarDays(latest.loggedAt, loggedAt) >= CHANGE_DAY_COUNT,
    ) ?? weightLogs.at(-1);
  if (baseline === undefined || baseline === latest) return null;
  const changeG = latest.weightG - baseline.weightG;
  const percent = formatter.formatDecimal((100 * Math.abs(changeG)) / baseline.weightG, 1);
  const detail = `${percent}% since ${formatter.formatDate(baseline.loggedAt)}`;
  return renderFigure('Change', formatter.formatWeightChange(changeG), detail);
}

/** `latest` is the first of `report.weightLogs`. */
export function renderWeightSummary(report: VetReport, latest: WeightLog, formatter: Formatter): Html {
  const { bird, weightLogs, history } = report;
  const band = getBand(bird);
  const { lowestG, highestG } = getWeightExtent(history.points);
  const range = formatter.formatBand({ minG: lowestG, maxG: highestG });
  const weighedAt = `${formatter.formatDate(latest.loggedAt)}, ${formatter.formatTime(latest.loggedAt)}`;
  const unitName = { g: 'grams', oz: 'ounces', lboz: 'pounds and ounces' }[formatter.weightUnit];

  return html`
    <dl class="figures">
      ${renderFigure('Last weight', formatWeightWithGrams(latest.weightG, formatter), weighedAt)}
      ${
        band &&
        renderFigure(
          'Target band',
          formatter.formatBand(band),
          renderBandDeviation(latest.weightG, band, formatter),
        )
      }
      ${renderChange(latest, weightLogs, formatter)}
      ${lowestG < highestG && renderFigure('Range', range, `${formatter.formatCount(history.weightCount, 'weight')} charted`)}
    </dl>
    ${renderWeightChart(history.points, bird, formatter)}
    <p class="caption secondary">
      Weight in ${unitName}. ${band && 'The shaded band is the flying weight that the falconer aims for.'}
    </p>
  `;
}
