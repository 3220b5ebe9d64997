import { getSearchExcerpt } from '../search';

const NOTE = 'Slow to start, then followed on well\nalong the top hedge';

it('starts the excerpt at a word shortly before a distant match', () => {
  expect(getSearchExcerpt(NOTE, 'HEDGE')).toBe('…along the top hedge');
});

it.each(['', 'start', 'quail'])('keeps the start of the note for the search text %j', (searchText) => {
  expect(getSearchExcerpt(NOTE, searchText)).toBe('Slow to start, then followed on well along the top hedge');
});
