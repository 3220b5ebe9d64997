import * as fc from 'fast-check';

import { buildFlight } from '../../../../test/records';
import { type Flight, flightSchema } from '../../flight';
import type { DistanceUnit } from '../../settings';
import { createFlightFormSchema, type FlightFormInput, getFlightFormInput } from '../flightForm';

function parseForm(flight: Flight, edits: Partial<FlightFormInput>, distanceUnit: DistanceUnit = 'km') {
  const config = { flight, hasTimeFields: true, distanceUnit, decimalSeparator: '.' };
  return createFlightFormSchema(config).safeParse({ ...getFlightFormInput(config), ...edits });
}

it('reads "1,25" km as 1,250 m', () => {
  expect(parseForm(buildFlight(), { distanceM: '1,25' }).data?.distanceM).toBe(1250);
});

it('converts °F and mph to °C and km/h', () => {
  expect(parseForm(buildFlight(), { weatherTempC: '50', weatherWindKph: '10' }, 'mi').data).toMatchObject({
    weatherTempC: expect.closeTo(10),
    weatherWindKph: expect.closeTo(16.09),
  });
});

it.each([
  { durationSec: '0' },
  { durationSec: '1441' },
  { distanceM: '-1' },
  { distanceM: 'far' },
  { weatherTempC: '61' },
  { weatherHumidity: '70.5' },
  { startedAt: Date.now() + 3_600_000 },
])('refuses %j at that field', (edits) => {
  expect(parseForm(buildFlight(), edits).error?.issues[0]?.path).toEqual(Object.keys(edits));
});

it('preserves paused time when the duration is edited', () => {
  const flight = buildFlight({ startedAt: 0, durationSec: 600, endedAt: 900_000 });
  expect(parseForm(flight, { durationSec: '5' }).data?.endedAt).toBe(600_000);
});

it('sets weatherSource to None when the weather is cleared', () => {
  const flight = buildFlight({ weatherTempC: 6, weatherSource: 'Auto' });
  expect(parseForm(flight, { weatherTempC: '' }).data?.weatherSource).toBe('None');
});

it('keeps any unedited duration and distance exactly', () => {
  const measurements = fc.record({
    durationSec: fc.integer({ min: 1, max: 500_000 }),
    distanceM: fc.double({ min: 0, max: 5e6, noNaN: true }),
  });
  fc.assert(
    fc.property(measurements, fc.constantFrom<DistanceUnit>('km', 'mi'), (values, distanceUnit) => {
      expect(parseForm(buildFlight(values), {}, distanceUnit).data).toMatchObject({ ...values });
    }),
  );
});

it('yields a valid flight from any accepted duration', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 144_000 }), (hundredths) => {
      const { data } = parseForm(buildFlight(), { durationSec: String(hundredths / 100) });
      expect(flightSchema.safeParse(data).error).toBeUndefined();
    }),
  );
});
