import { RESPONSE_LABELS, type WeightLog } from '../weightLog';

import { type Cell, indexWords, normalizeCell } from './sheet';

const RATING_PATTERN = /^([1-5])(?:[.,]0+| ?(?:\/|of) ?5)?$/;
const RESPONSE_KEYS = RESPONSE_LABELS.map(normalizeCell);

const CASTINGS_BY_WORD = indexWords({ Normal: 'normal ok good', Abnormal: 'abnormal', None: 'none no nil' });
const MUTES_BY_WORD = indexWords({
  Normal: 'normal ok good',
  Green: 'green',
  Watery: 'watery',
  Bloody: 'bloody blood',
});

function normalizeWord(cell: Cell): string {
  return normalizeCell(cell).replace(/\.$/, '');
}

/** Accepts "4", "4/5" or the label "Keen". */
export function parseResponse(cell: Cell): WeightLog['response'] {
  const text = normalizeWord(cell);
  return Number(RATING_PATTERN.exec(text)?.[1] ?? RESPONSE_KEYS.indexOf(text) + 1) || null;
}

export function parseCasting(cell: Cell): WeightLog['casting'] {
  return CASTINGS_BY_WORD.get(normalizeWord(cell)) ?? null;
}

export function parseMutes(cell: Cell): WeightLog['mutes'] {
  return MUTES_BY_WORD.get(normalizeWord(cell)) ?? null;
}

export const OBSERVATION_PARSERS = { response: parseResponse, casting: parseCasting, mutes: parseMutes };
