import { format } from 'date-fns/format';
import * as fc from 'fast-check';

import { parseTime } from '../parseTime';

it.each([
  ['8:30', 8, 30],
  ['14.10', 14, 10],
  ['14h10', 14, 10],
  ['0730', 7, 30],
  ['730 hrs', 7, 30],
  ['2pm', 14, 0],
  ['2.10 p.m.', 14, 10],
  ['2:10\u202fPM', 14, 10],
  ['12:05 am', 0, 5],
  ['12:05 pm', 12, 5],
  ['Noon', 12, 0],
  ['0.590277778', 14, 10],
  [0.3, 7, 12],
])('reads %j as %d h %d min', (cell, hour, minute) => {
  expect(parseTime(cell)).toBe(hour * 3600 + minute * 60);
});

it.each(['morning', 'pm', '7', '7.5', '24:00', '8:60', '13:00 am', 7.3])('rejects %j', (cell) => {
  expect(parseTime(cell)).toBeNull();
});

it('reads any time in 12-hour and 24-hour spellings', () => {
  fc.assert(
    fc.property(
      fc.nat(86_399),
      fc.constantFrom('HH:mm:ss', 'H.mm.ss', 'h:mm:ss a', 'hh:mm:ssaaaa'),
      (second, pattern) => {
        expect(parseTime(format(new Date(2026, 0, 14, 0, 0, second), pattern))).toBe(second);
      },
    ),
  );
});
