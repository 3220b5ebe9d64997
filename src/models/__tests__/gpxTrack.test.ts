import { setTimeZone } from '../../../test/timeZone';
import { createGpxTrack, parseGpxCoordinate, parseGpxTime } from '../gpxTrack';

const START = Date.parse('2026-01-10T09:00:00Z');

/** Each segment lists the times of its points, in seconds after START. */
function buildTrack(...segments: (number | null)[][]) {
  return createGpxTrack(
    segments.flatMap((offsetsSec, segmentIndex) =>
      offsetsSec.map((offsetSec) => ({
        segmentIndex,
        lat: 51,
        lon: -1,
        recordedAt: offsetSec === null ? null : START + offsetSec * 1000,
      })),
    ),
  );
}

describe('parseGpxTime', () => {
  it.each([
    ['2026-01-10T09:00:00Z', START],
    ['\n 2026-01-10T09:00:00Z ', START],
    ['2026-01-10T09:00:00.2073437Z', START + 207],
    ['2026-01-10T09:00:00.5Z', START + 500],
    ['2026-01-10T22:00:00+13:00', START],
    ['2026-01-10T05:30:00-0330', START],
  ])('parses %j', (text, expected) => {
    expect(parseGpxTime(text)).toBe(expected);
  });

  it('reads a time without an offset as UTC, whatever the time zone', () => {
    setTimeZone('America/Los_Angeles');
    expect(parseGpxTime('2026-01-10T09:00:00')).toBe(START);
  });

  it.each(['', 'noon', '2026-01-10', '2026-13-10T09:00:00Z', '1901-12-13T20:45:52Z', '1970-01-01T00:10:00Z'])(
    'returns null for %j',
    (text) => {
      expect(parseGpxTime(text)).toBeNull();
    },
  );
});

it.each([undefined, '', ' ', '51,5', '0x10', 'NaN', '90.1', '1e999'])('rejects the latitude %j', (text) => {
  expect(parseGpxCoordinate(text, 90)).toBeNull();
});

describe('createGpxTrack', () => {
  it('excludes the time between segments from durationSec', () => {
    expect(buildTrack([0, 60], [600, 630])).toMatchObject({
      durationSec: 90,
      timeSpan: { startedAt: START, endedAt: START + 630_000 },
    });
  });

  it('ignores points without a time', () => {
    expect(buildTrack([null, 0, null, 60, null]).durationSec).toBe(60);
  });

  it('starts at the earliest time when tracks are out of order', () => {
    expect(buildTrack([600, 630], [0, 60]).timeSpan?.startedAt).toBe(START);
  });

  it('limits durationSec to the time span when tracks overlap', () => {
    expect(buildTrack([0, 60], [0, 60]).durationSec).toBe(60);
  });

  it('has no time span when every point has the same time', () => {
    expect(buildTrack([5, 5, 5])).toMatchObject({ durationSec: 0, timeSpan: null });
  });
});
