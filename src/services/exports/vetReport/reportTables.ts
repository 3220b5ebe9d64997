import { type Band, getBandDeviation } from '../../../models/band';
import { getWellnessLabel, type HealthNote } from '../../../models/healthNote';
import { getResponseLabel, type WeightLog } from '../../../models/weightLog';
import type { Formatter } from '../../../utils/formatter';
import { html, type Html } from '../../../utils/markup';

/** A longer note may continue on the next page instead of leaving a gap on this one. */
const MAX_UNBROKEN_NOTE_LENGTH = 600;
/** Longer text gets a row of its own instead of a narrow cell. */
const MAX_FOOD_CELL_LENGTH = 20;
const MAX_NOTE_CELL_LENGTH = 200;

function renderUserText(text: string | null): Html {
  return html`<span class="user-text">${text}</span>`;
}

/** A row that spans every column but the date. */
function renderDetailRow(text: string, columnSpan: number): Html {
  return html`
    <tr class="detail">
      <td></td>
      <td class="fill" colspan="${columnSpan}">${renderUserText(text)}</td>
    </tr>
  `;
}

function renderObservation(observation: string | null, isAbnormal: boolean): Html {
  return html`<td class="nowrap ${isAbnormal && 'abnormal'}">${observation}</td>`;
}

function getBreakClass(note: string | null): string | false {
  return note !== null && note.length > MAX_UNBROKEN_NOTE_LENGTH && 'long';
}

export function renderBandDeviation(weightG: number, band: Band, formatter: Formatter): Html {
  const deviation = getBandDeviation(weightG, band);
  return html`<span class="nowrap ${deviation.status}">${formatter.formatBandDeviation(deviation)}</span>`;
}

function renderWeightLog(log: WeightLog, band: Band | null, formatter: Formatter): Html {
  const { loggedAt, weightG, feedG, foodType, note, response, casting, mutes } = log;
  const columnSpan = band ? 7 : 6;
  const hasFoodRow = foodType !== null && foodType.length > MAX_FOOD_CELL_LENGTH;
  return html`
    <tbody class="${getBreakClass(note)}">
      <tr>
        <td class="nowrap">
          ${formatter.formatDate(loggedAt)} <span class="secondary">${formatter.formatTime(loggedAt)}</span>
        </td>
        <td class="number"><b>${formatter.formatWeight(weightG)}</b></td>
        ${band && html`<td>${renderBandDeviation(weightG, band, formatter)}</td>`}
        <td class="number">${feedG !== null && formatter.formatAmount(feedG)}</td>
        <td class="fill">${!hasFoodRow && renderUserText(foodType)}</td>
        <td>${response !== null && getResponseLabel(response)}</td>
        ${renderObservation(casting, casting === 'Abnormal')}
        ${renderObservation(mutes, mutes !== null && mutes !== 'Normal')}
      </tr>
      ${hasFoodRow && renderDetailRow(`Food: ${foodType}`, columnSpan)}
      ${note !== null && renderDetailRow(note, columnSpan)}
    </tbody>
  `;
}

export function renderWeightTable(weightLogs: WeightLog[], band: Band | null, formatter: Formatter): Html {
  return html`
    <table>
      <thead>
        <tr>
          <th>Date</th>
          <th class="number">Weight</th>
          ${band && html`<th>Band</th>`}
          <th class="number">Feed</th>
          <th>Food</th>
          <th>Response</th>
          <th>Casting</th>
          <th>Mutes</th>
        </tr>
      </thead>
      ${weightLogs.map((weightLog) => renderWeightLog(weightLog, band, formatter))}
    </table>
  `;
}

function renderHealthNote(healthNote: HealthNote, formatter: Formatter): Html {
  const { notedAt, plumage, moltStage, wellness, notes } = healthNote;
  const hasNoteRow = notes !== null && notes.length > MAX_NOTE_CELL_LENGTH;
  return html`
    <tbody class="${getBreakClass(notes)}">
      <tr>
        <td class="nowrap">${formatter.formatDate(notedAt)}</td>
        ${renderObservation(`${getWellnessLabel(wellness)} (${wellness}/5)`, wellness <= 2)}
        ${renderObservation(plumage, plumage !== 'Good')}
        <td>${moltStage}</td>
        <td class="fill">${!hasNoteRow && renderUserText(notes)}</td>
      </tr>
      ${hasNoteRow && renderDetailRow(notes, 4)}
    </tbody>
  `;
}

export function renderHealthTable(healthNotes: HealthNote[], formatter: Formatter): Html {
  return html`
    <table>
      <thead>
        <tr>
          <th>Date</th>
          <th>Wellness</th>
          <th>Plumage</th>
          <th>Molt</th>
          <th style="width: 55%">Notes</th>
        </tr>
      </thead>
      ${healthNotes.map((healthNote) => renderHealthNote(healthNote, formatter))}
    </table>
  `;
}
