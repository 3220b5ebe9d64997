export const MAX_SEARCH_LENGTH = 100;

/** Characters that match each other, beyond one-to-one case mapping. iOS keyboards type curly quotes. */
const EQUIVALENT_CHARACTER_SETS = ['σςΣ', 'iIıİ', 'ßẞ', "'‘’", '"“”'];
const GLOB_METACHARACTERS = '*?[';
const EXCERPT_CONTEXT_LENGTH = 16;

export function splitSearchWords(searchText: string): string[] {
  return searchText.split(/\s+/).filter((word) => word !== '');
}

function createCharacterPattern(character: string): string {
  const equivalents = EQUIVALENT_CHARACTER_SETS.find((characters) => characters.includes(character));
  const variants = new Set(equivalents ?? [character, character.toLowerCase(), character.toUpperCase()]);
  const singleCharacters = [...variants].filter((variant) => [...variant].length === 1);
  const needsBrackets = singleCharacters.length > 1 || GLOB_METACHARACTERS.includes(character);
  return needsBrackets ? `[${singleCharacters.join('')}]` : character;
}

/** Returns a GLOB pattern for text that contains `word` in any case. SQLite's LIKE folds only ASCII. */
export function createGlobPattern(word: string): string {
  return `*${[...word].map(createCharacterPattern).join('')}*`;
}

/**
 * Returns a LIKE pattern that accepts all that `createGlobPattern(word)` does, and rejects other text sooner.
 * Every character but a digit or a letter with only ASCII variants (which excludes "i") becomes a wildcard.
 */
export function createPrefilterPattern(word: string): string {
  return `%${word.replace(/[^0-9a-hj-zA-HJ-Z]/gu, '_')}%`;
}

/** Drops the start of `text` when the first search word lies too far in to be visible on one line. */
export function getSearchExcerpt(text: string, searchText: string): string {
  const [word = ''] = splitSearchWords(searchText);
  const singleLine = text.replace(/\s+/g, ' ');
  const matchIndex = singleLine.toLowerCase().indexOf(word.toLowerCase());
  if (matchIndex <= EXCERPT_CONTEXT_LENGTH) return singleLine;
  const wordIndex = singleLine.indexOf(' ', matchIndex - EXCERPT_CONTEXT_LENGTH) + 1;
  return `…${singleLine.slice(wordIndex > 0 && wordIndex < matchIndex ? wordIndex : matchIndex)}`;
}
