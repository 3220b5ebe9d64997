import * as fc from 'fast-check';

import { buildFormatter, TEST_LOCALE } from '../../../test/formatter';
import { getBandDeviation } from '../../models/band';
import { GRAMS_PER_OUNCE } from '../../models/units';
import { formatDuration, formatStopwatch } from '../duration';

const BAND = { minG: 190, maxG: 205 };

describe('formatBandDeviation', () => {
  it.each([
    [190, 'g', 'In band'],
    [205, 'g', 'In band'],
    [212, 'g', '+7 g over max'],
    [183, 'g', '7 g under min'],
    [205.4, 'g', '<1 g over max'],
    [6.7 * GRAMS_PER_OUNCE, 'oz', '<0.01 oz under min'],
    [212, 'lboz', '+0.25 oz over max'],
  ] as const)('describes %d g in %s as "%s"', (weightG, weightUnit, expectedText) => {
    expect(buildFormatter({ weightUnit }).formatBandDeviation(getBandDeviation(weightG, BAND))).toBe(
      expectedText,
    );
  });

  it('never shows a deviation of zero', () => {
    const units = fc.record({
      weightUnit: fc.constantFrom('g' as const, 'oz' as const),
      showGramTenths: fc.boolean(),
    });
    fc.assert(
      fc.property(units, fc.integer({ min: 1, max: 1000 }), (settings, deviationMg) => {
        const text = buildFormatter(settings).formatBandDeviation({
          status: 'under',
          deviationG: deviationMg / 1000,
        });
        expect(text).not.toMatch(/^0(\.0+)? /);
      }),
    );
  });
});

it('carries ounces that round to 16 into the pounds', () => {
  expect(buildFormatter({ weightUnit: 'lboz' }).formatWeight(31.999 * GRAMS_PER_OUNCE)).toBe('2 lb 0.00 oz');
});

it('shows miles with two decimals', () => {
  expect(buildFormatter({ distanceUnit: 'mi' }).formatDistance(1609.344)).toBe('1.00 mi');
});

it('uses the locale’s decimal separator', () => {
  expect(buildFormatter({}, { ...TEST_LOCALE, decimalSeparator: ',' }).formatDistance(1250)).toBe('1,25 km');
});

it('follows the device’s 12-hour clock', () => {
  const { formatTime } = buildFormatter({}, { ...TEST_LOCALE, uses24HourClock: false });
  expect(formatTime(Date.parse('2026-01-14T14:10:00Z'))).toMatch(/^2:10\spm$/);
});

it.each([
  [45, '00:45', '45 s'],
  [2538, '42:18', '42 min'],
  [3599, '59:59', '1 h'],
  [3900, '1:05:00', '1 h 5 min'],
])('formats %d s', (durationSec, expectedStopwatch, expectedDuration) => {
  expect([formatStopwatch(durationSec), formatDuration(durationSec)]).toEqual([
    expectedStopwatch,
    expectedDuration,
  ]);
});
