import type { PageLayout } from '../../../device/printer';
import { getBand } from '../../../models/band';
import { MARK_PATH } from '../../../theme/mark';
import type { Formatter } from '../../../utils/formatter';
import { html, type Html } from '../../../utils/markup';
import { joinDetails } from '../../../utils/text';

import type { VetReport } from './loadVetReport';
import { renderStyles } from './reportStyles';
import { renderHealthTable, renderWeightTable } from './reportTables';
import { renderWeightSummary } from './reportWeightSummary';

function renderIdentityField(label: string, value: string | number | null): Html {
  return html`
    <div>
      <dt>${label}</dt>
      <dd>${value ?? 'Not recorded'}</dd>
    </div>
  `;
}

function renderProfile({ bird, photoBase64 }: VetReport, formatter: Formatter): Html {
  const status =
    bird.archivedAt === null
      ? bird.status
      : `${bird.archiveReason}, ${formatter.formatDate(bird.archivedAt)}`;
  const fields = [
    renderIdentityField('Sex', bird.sex),
    renderIdentityField('Hatch year', bird.hatchYear),
    renderIdentityField('Ring/ID', bird.ringId),
    renderIdentityField('Status', status),
    renderIdentityField('Training', bird.trainingStage),
  ];
  return html`
    <div class="profile">
      ${photoBase64 && html`<img alt="${bird.name}" src="data:image/jpeg;base64,${photoBase64}" />`}
      <div>
        <h1>${bird.name}</h1>
        <p class="species">${bird.species}</p>
        <dl class="identity">${fields}</dl>
      </div>
    </div>
  `;
}

function renderSection(title: string, detail: string | null, content: Html): Html {
  return html`
    <section>
      <div class="heading">
        <h2>${title}</h2>
        <span class="secondary">${detail}</span>
      </div>
      ${content}
    </section>
  `;
}

function describeListing(listedCount: number, totalCount: number, { formatInteger }: Formatter): string {
  if (listedCount === totalCount) return 'Newest first';
  return `The latest ${formatInteger(listedCount)} of ${formatInteger(totalCount)}, newest first`;
}

function renderWeights(report: VetReport, formatter: Formatter): Html {
  const { bird, weightLogs, weightLogCount } = report;
  const [latest] = weightLogs;
  if (latest === undefined) return renderSection('Weight', null, html`<p>No weights recorded.</p>`);
  const listing = describeListing(weightLogs.length, weightLogCount, formatter);
  return html`
    ${renderSection('Weight', null, renderWeightSummary(report, latest, formatter))}
    ${renderSection('Recent weights and feeds', listing, renderWeightTable(weightLogs, getBand(bird), formatter))}
    <p class="caption secondary">
      A feed was given after the weighing on its row; a blank means not recorded. Response is how readily the
      bird came to the fist. Casting is the regurgitated pellet, and mutes are droppings.
    </p>
  `;
}

function renderMedicalCard({ healthNotes, healthNoteCount }: VetReport, formatter: Formatter): Html {
  if (healthNoteCount === 0)
    return renderSection('Medical card', null, html`<p>No health notes recorded.</p>`);
  const listing = describeListing(healthNotes.length, healthNoteCount, formatter);
  return html`
    ${renderSection('Medical card', listing, renderHealthTable(healthNotes, formatter))}
    <p class="caption secondary">Wellness is the falconer’s own rating, not a clinical finding.</p>
  `;
}

/** Returns an HTML document that loads no other resource. */
export function renderVetReport(report: VetReport, formatter: Formatter, page: PageLayout): string {
  const { name, ringId } = report.bird;
  const date = formatter.formatDate(formatter.today);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${name}: health and weight record</title>
        ${renderStyles(page, joinDetails([name, ringId, date]))}
      </head>
      <body>
        <header class="masthead">
          <svg viewBox="0 0 100 100"><path d="${MARK_PATH}" /></svg>
          <span class="overline">Health and weight record</span>
          <span class="secondary">From the falconer’s Tiercel log, ${date}</span>
        </header>
        ${renderProfile(report, formatter)} ${renderWeights(report, formatter)}
        ${renderMedicalCard(report, formatter)}
      </body>
    </html>`.markup;
}
