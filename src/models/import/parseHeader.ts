import {
  COMPOUND_PATTERN,
  type HeaderTopic,
  MODIFIERS_BY_WORD,
  TOPICS,
  TOPICS_BY_WORD,
  UNRELATED_PHRASE_PATTERN,
} from './headerWords';
import { type AmountUnit, UNITS_BY_WORD } from './parseAmount';
import type { DateOrder } from './parseDate';
import { normalizeCell } from './sheet';

const TOPICS_WITHOUT_UNIT: readonly HeaderTopic[] = ['bird', 'date', 'time'];

export interface Header {
  /** Null when no word is recognised. */
  topic: HeaderTopic | null;
  unit: AmountUnit | null;
  dateOrder: DateOrder | null;
  /** True for "AM" or "Weight after feed". */
  isReading: boolean;
  /** The title without its topic and unit: "Bracken" for "Bracken weight (g)". */
  qualifier: string;
}

const WORD_PATTERN = /[^\s_()[\]/,:;.&+?*'’-]+/g;
const TRAILING_UNIT_PATTERN = /[([][^)\]]*[)\]]$|[\s_,/-]+(?:in )?(?:[a-z]+|KG|OZ|LBS?)$/;

function splitWords(title: string): string[] {
  return (
    title
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(COMPOUND_PATTERN, '$1 $2')
      .match(WORD_PATTERN) ?? []
  );
}

/** Returns null for "lb oz", which does not say what a bare number means. */
function findUnit(text: string): AmountUnit | null {
  const keys = splitWords(text).map(normalizeCell);
  const [unit, otherUnit] = keys.flatMap((key) => (key === '#' ? [] : (UNITS_BY_WORD.get(key) ?? [])));
  return otherUnit === undefined ? (unit ?? null) : null;
}

function findTopic(keys: readonly string[], isReading: boolean): HeaderTopic | null {
  const topics = new Set<HeaderTopic | undefined>(keys.map((key) => TOPICS_BY_WORD.get(key)));
  const topic = TOPICS.find((candidate) => topics.has(candidate)) ?? null;
  if (topic !== 'note' && UNRELATED_PHRASE_PATTERN.test(keys.join(' '))) return 'unrelated';
  // "Poids du jour (g)".
  if (topic === 'date' && topics.has('weight') && keys.some((key) => UNITS_BY_WORD.has(key))) return 'weight';
  if (topics.has('feed') && (topic === 'time' || topic === 'unit')) return 'unrelated';
  if (topic === 'feed' && isReading && topics.has('weight')) return 'weight';
  if (topic === 'feed' && keys.some((key) => MODIFIERS_BY_WORD.get(key) === 'kind')) return 'food';
  if (topic === 'weight' && keys.some((key) => /^m(in|ax)(imum)?$/.test(key))) return 'unrelated';
  return topic ?? (keys.length > 0 && keys.every((key) => UNITS_BY_WORD.has(key)) ? 'weight' : null);
}

function findDateOrder(text: string): DateOrder | null {
  if (/\byy\W?mm\W?dd/.test(text)) return 'ymd';
  if (/\b(?:dd?|tt|jj)\W?mm?\W?(?:yy|jj|aa)/.test(text)) return 'dmy';
  return /\bmm?\W?dd?\W?yy/.test(text) ? 'mdy' : null;
}

function isGenericWord(key: string): boolean {
  return /^(?:[a-z]|\d+)$/.test(key) || MODIFIERS_BY_WORD.has(key) || UNITS_BY_WORD.has(key);
}

export function parseHeader(rawTitle: string): Header {
  const title = rawTitle.normalize('NFKC');
  const words = splitWords(title);
  const keys = words.map((word) => normalizeCell(word).replace(/(\D)\d+$/, '$1'));
  const isReading = keys.some((key) => MODIFIERS_BY_WORD.get(key) === 'reading');
  const topic = findTopic(keys, isReading);

  // "Night Hawk (g)" names one bird, not a column of names.
  if (topic === null || (TOPICS_WITHOUT_UNIT.includes(topic) && findUnit(title) !== null)) {
    // The "G" of "Mr G" is not a unit, and "Morning Star" is not a reading.
    const unit = findUnit(TRAILING_UNIT_PATTERN.exec(title)?.[0] ?? '');
    const qualifier = unit === null ? title : title.replace(TRAILING_UNIT_PATTERN, '').trim();
    return { topic: null, unit, dateOrder: null, isReading: keys.every(isGenericWord), qualifier };
  }

  const unknownWords = words.filter((word) =>
    [TOPICS_BY_WORD, MODIFIERS_BY_WORD, UNITS_BY_WORD].every((known) => !known.has(normalizeCell(word))),
  );
  return {
    topic,
    unit: findUnit(title),
    dateOrder: findDateOrder(title.toLowerCase()),
    isReading,
    qualifier: unknownWords.join(' '),
  };
}
